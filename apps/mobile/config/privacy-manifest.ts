/** The APIs for which Apple wants a reason, as React Native and our modules declare them. */
const ACCESS_REASONS = {
  UserDefaults: ["CA92.1"],
  FileTimestamp: ["C617.1", "0A2A.1", "3B52.1"],
  SystemBootTime: ["35F9.1"],
  DiskSpace: ["E174.1", "85F4.1"],
};

const COLLECTED = [
  "EmailAddress",
  "UserID",
  "DeviceID",
  "OtherUserContent",
  "SearchHistory",
  "PurchaseHistory",
  "ProductInteraction",
];

export const PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyAccessedAPITypes: Object.entries(ACCESS_REASONS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
  NSPrivacyCollectedDataTypes: COLLECTED.map((type) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
  })),
};
