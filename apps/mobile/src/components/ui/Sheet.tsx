import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import X from "lucide-react-native/icons/x";
import { createContext, useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import { trackOpenSheet } from "@/stores/open-sheets";
import { COLUMN_WIDTH, GUTTER, radius, space, themedStyles } from "@/theme";
import { GlyphButton } from "./GlyphButton";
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

  useHardwareBack(open, onClose);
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
    <View style={[styles.heading, tall && styles.pinnedHeading]}>
      <View style={styles.fill}>
        <ThemedText role="heading" aria-level={2} variant="title">
          {title}
        </ThemedText>
        {subtitle ? <ThemedText ink="neutral">{subtitle}</ThemedText> : null}
      </View>
      <GlyphButton icon={X} label={t("actions.close")} onPress={onClose} />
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
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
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

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel={t("actions.dismiss")}
      accessibilityHint={t("actions.close")}
    />
  );
}

// The library's own background and handle announce themselves in English.
function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactElement {
  return <View style={useStyles().handle} />;
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  background: {
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    backgroundColor: colors.card,
    pointerEvents: "none",
  },
  handle: {
    alignSelf: "center",
    width: 44,
    height: 4,
    marginVertical: 10,
    borderRadius: radius.round,
    backgroundColor: colors.fieldEdge,
  },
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
