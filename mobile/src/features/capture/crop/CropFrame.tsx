import { type Dispatch, type ReactNode, type SetStateAction } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, type PanGesture } from "react-native-gesture-handler";

import { createStyles, MIN_TOUCH_SIZE, radius } from "@/core/theme";

import { type Corner, CORNERS, type CropArea, moveArea, moveCorner, type Size } from "./cropArea";

const ACCESSIBILITY_STEP = 0.05;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface CropFrameProps {
  /** The displayed size of the image that the frame covers. */
  size: Size;
  area: CropArea;
  onChange: Dispatch<SetStateAction<CropArea>>;
}

export function CropFrame({ size, area, onChange }: CropFrameProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = {
    top: area.top * size.height,
    right: area.right * size.width,
    bottom: area.bottom * size.height,
    left: area.left * size.width,
  };
  const maskWidths = {
    borderTopWidth: insets.top,
    borderRightWidth: insets.right,
    borderBottomWidth: insets.bottom,
    borderLeftWidth: insets.left,
  };

  function createDragGesture(applyOffset: typeof moveArea): PanGesture {
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onChange(({ changeX, changeY }) =>
        onChange((current) => applyOffset(current, changeX / size.width, changeY / size.height)),
      );
  }

  function stepCorner(corner: Corner, actionName: string): void {
    const step = actionName === "increment" ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP;
    const x = corner.horizontal === "left" ? step : -step;
    const y = corner.vertical === "top" ? step : -step;
    onChange(moveCorner(area, corner, x, y));
  }

  return (
    <View style={styles.container}>
      <View style={styles.imageArea}>
        <View style={[StyleSheet.absoluteFill, styles.mask, maskWidths]} />
        <GestureDetector gesture={createDragGesture(moveArea)}>
          <View collapsable={false} style={[styles.selection, insets]} />
        </GestureDetector>
      </View>
      {CORNERS.map((corner) => (
        <GestureDetector
          key={corner.name}
          gesture={createDragGesture((current, x, y) => moveCorner(current, corner, x, y))}
        >
          <View
            accessible
            // iOS gives `role="slider"` no adjustable trait.
            accessibilityRole="adjustable"
            aria-label={t(`capture.crop.${corner.name}`)}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(area[corner.horizontal] * 100)}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={(event) => stepCorner(corner, event.nativeEvent.actionName)}
            style={[
              styles.handle,
              { [corner.vertical]: insets[corner.vertical] },
              { [corner.horizontal]: insets[corner.horizontal] },
            ]}
          >
            <View style={styles.handleMark} />
          </View>
        </GestureDetector>
      ))}
    </View>
  );
}

/** The frame's parent must pad the image by this much: touches outside a parent are dropped. */
export const HANDLE_OVERHANG = MIN_TOUCH_SIZE / 2;

const useStyles = createStyles((colors) => ({
  container: { position: "absolute", inset: 0 },
  imageArea: { flex: 1, margin: HANDLE_OVERHANG },
  mask: { borderColor: colors.backdrop },
  selection: { position: "absolute", borderWidth: 1.5, borderColor: colors.accent },
  handle: {
    position: "absolute",
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  handleMark: {
    width: 20,
    height: 20,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
}));
