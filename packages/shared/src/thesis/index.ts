export const COLLECTION_NAME_MAX = 80;

export interface ThesisOperation {
  id: string;
}
