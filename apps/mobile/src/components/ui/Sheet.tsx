import { BottomSheetModal, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import X from "lucide-react-native/icons/x";
import { createContext, useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import { useScreenChange } from "@/hooks/useScreenChange";
import { trackOpenSheet } from "@/stores/open-sheets";
import { COLUMN_WIDTH, GUTTER, space, themedStyles } from "@/theme";
import { GlyphButton } from "./GlyphButton";
import { SheetBackdrop, SheetBackground, SheetHandle } from "./SheetChrome";
import { ThemedText } from "./ThemedText";

export const InsideSheet = createContext(false);

const TALL = ["94%"];

interface Props {
  open: boolean;
  /** The user closed it. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  children: ReactNode;
  /** Stays under the scrolling content, and makes the sheet tall. Without it the sheet fits its content. */
  pinned?: ReactNode;
}

export function Sheet({ open, onClose, title, subtitle, children, pinned }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const modal = useRef<BottomSheetModal>(null);
  const presented = useRef(false);

  useAnnouncement(open ? title : undefined);
  useHardwareBack(open, onClose);
  // It lies over the whole app, so it would cover the next screen too, such as one a link opens.
  useScreenChange(open, onClose);
  useEffect(() => (open ? trackOpenSheet() : undefined), [open]);
  useEffect(() => {
    if (open === presented.current) return;
    presented.current = open;
    Keyboard.dismiss();
    if (open) modal.current?.present();
    else modal.current?.dismiss();
  }, [open]);

  const tall = pinned !== undefined;
  const aboveHomeBar = { paddingBottom: insets.bottom + space.lg };
  const heading = (
    <View style={tall && styles.pinnedHeading}>
      <View style={styles.heading}>
        <ThemedText
          role="heading"
          aria-level={2}
          variant="title"
          maxFontSizeMultiplier={1.2}
          style={styles.fill}
        >
          {title}
        </ThemedText>
        <GlyphButton icon={X} label={t("actions.close")} onPress={onClose} />
      </View>
      {subtitle ? <ThemedText ink="neutral">{subtitle}</ThemedText> : null}
    </View>
  );

  return (
    <BottomSheetModal
      ref={modal}
      // Otherwise VoiceOver reads the whole sheet as one element.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      enableDynamicSizing={!tall}
      snapPoints={tall ? TALL : undefined}
      topInset={insets.top + space.sm}
      keyboardBlurBehavior="restore"
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      style={{ marginHorizontal: Math.max(0, (width - COLUMN_WIDTH) / 2) }}
      onDismiss={() => {
        if (!presented.current) return;
        presented.current = false;
        onClose();
      }}
    >
      <InsideSheet value>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={styles.fill}
        >
          {tall && heading}
          <BottomSheetScrollView keyboardShouldPersistTaps="handled" tabIndex={0}>
            <View style={[styles.content, !tall && aboveHomeBar]}>
              {!tall && heading}
              {children}
            </View>
          </BottomSheetScrollView>
          {tall && <View style={[styles.pinned, aboveHomeBar]}>{pinned}</View>}
        </View>
      </InsideSheet>
    </BottomSheetModal>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  heading: { flexDirection: "row", alignItems: "center", gap: space.md },
  pinnedHeading: { paddingHorizontal: GUTTER, paddingBottom: space.md },
  content: { gap: space.lg, paddingHorizontal: GUTTER, paddingTop: 2, paddingBottom: space.lg },
  pinned: {
    gap: space.sm,
    paddingHorizontal: GUTTER,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
