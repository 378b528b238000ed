import { useMutation } from "@tanstack/react-query";
import { Image } from "expo-image";
import RotateCwSquare from "lucide-react-native/icons/rotate-cw-square";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createStyles, spacing } from "@/core/theme";
import {
  Button,
  DisabledReason,
  IconButton,
  InlineError,
  NavigationBar,
  Screen,
  Text,
  useOfflineReason,
} from "@/shared/components";

import { useHardwareBack } from "../useHardwareBack";
import { fitInside, FULL_AREA, type Size } from "./cropArea";
import { CropFrame, HANDLE_OVERHANG } from "./CropFrame";
import { cropAndCompressImage, type LocalImage, rotateImage } from "./images";

interface CropStepProps {
  image: LocalImage;
  onRotated: (image: LocalImage) => void;
  onCropped: (image: LocalImage) => void;
  onCancel: () => void;
}

export function CropStep({ image, onRotated, onCropped, onCancel }: CropStepProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const offlineReason = useOfflineReason();
  const [area, setArea] = useState(FULL_AREA);
  const [bounds, setBounds] = useState<Size>({ width: 0, height: 0 });
  const size = fitInside(image, bounds);
  const rotateMutation = useMutation({
    mutationFn: () => rotateImage(image),
    onSuccess: () => setArea(FULL_AREA),
  });
  const cropMutation = useMutation({ mutationFn: () => cropAndCompressImage(image, area) });
  const isBusy = rotateMutation.isPending || cropMutation.isPending;
  useHardwareBack(onCancel);

  const rotateButton = (
    <IconButton
      icon={RotateCwSquare}
      label={t("capture.crop.rotate")}
      disabled={isBusy}
      onPress={() => rotateMutation.mutate(undefined, { onSuccess: onRotated })}
    />
  );
  const footer = (
    <>
      <InlineError
        error={(rotateMutation.isError || cropMutation.isError) && t("capture.crop.failed")}
      />
      <DisabledReason reason={offlineReason} />
      <Button
        label={t("capture.crop.confirm")}
        disabled={!!offlineReason}
        isLoading={isBusy}
        onPress={() => cropMutation.mutate(undefined, { onSuccess: onCropped })}
      />
    </>
  );
  return (
    <Screen
      header={
        <NavigationBar title={t("capture.crop.title")} onBack={onCancel} trailing={rotateButton} />
      }
      footer={footer}
    >
      <View style={styles.body}>
        <View
          style={styles.canvas}
          onLayout={({ nativeEvent: { layout } }) =>
            setBounds({
              width: layout.width - 2 * HANDLE_OVERHANG,
              height: layout.height - 2 * HANDLE_OVERHANG,
            })
          }
        >
          <View style={styles.frame}>
            <Image
              source={image.uri}
              accessibilityLabel={image.filename}
              cachePolicy="none"
              style={[styles.image, size]}
            />
            <CropFrame size={size} area={area} onChange={setArea} />
          </View>
        </View>
        <Text variant="caption" color="textSecondary" align="center">
          {t("capture.crop.hint")}
        </Text>
      </View>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  // The padding keeps the handles clear of Android's back gesture at the screen's edges.
  body: { flex: 1, padding: spacing.md, backgroundColor: colors.surfaceMuted },
  canvas: { flex: 1, alignItems: "center", justifyContent: "center" },
  frame: { padding: HANDLE_OVERHANG },
  // Shows through a transparent drawing, whose strokes may be dark or light.
  image: { backgroundColor: colors.textMuted },
}));
