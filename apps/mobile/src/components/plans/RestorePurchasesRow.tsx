/** The "Restaurar compras" row of the Account screen. */
export function RestorePurchasesRow(): null {
  return null;
}
