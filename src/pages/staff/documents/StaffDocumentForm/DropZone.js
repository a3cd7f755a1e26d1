import { useIsFocused } from '@react-navigation/native';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DOCUMENT_FORMATS } from '#domain/documents';
import { Button } from '#src/components/basics/Button';
import { Text } from '#src/components/basics/Text';
import { showErrorToast } from '#src/components/basics/Toast';
import { makeStyles, radius, space } from '#src/components/theme';
import { pickFiles } from '#src/utils/device/filePicker';
import { canDropFiles, watchFileDrops } from '#src/utils/device/input/fileDrop';

/** @param {{ onFiles: (files: import('#src/utils/device/filePicker').PickedFile[]) => void, disabled: boolean }} props */
export function DropZone({ onFiles, disabled }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isFocused = useIsFocused();
  const [isOver, setIsOver] = useState(false);
  const take = useEffectEvent((/** @type {Parameters<typeof onFiles>[0]} */ files) => disabled || onFiles(files));
  useEffect(
    () => (isFocused ? watchFileDrops({ onOver: setIsOver, onFiles: take, onError: showErrorToast }) : undefined),
    [isFocused],
  );
  return (
    <View style={[styles.zone, isOver && !disabled && styles.over]}>
      {canDropFiles && (
        <Text variant="strong" align="center">
          {t('filing.deposit.drop')}
        </Text>
      )}
      <Button
        variant="secondary"
        icon={Paperclip}
        label={t('filing.deposit.choose')}
        disabled={disabled}
        onPress={() => pickFiles(Object.values(DOCUMENT_FORMATS)).then(onFiles, showErrorToast)}
      />
      <Text variant="detail" color="secondary" align="center">
        {t('documents.upload.fileHint')}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  zone: {
    alignItems: 'center',
    gap: space.m,
    padding: space.l,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.fieldBorder,
    borderRadius: radius.plate,
  },
  over: { borderColor: colors.action, backgroundColor: colors.actionTint },
}));
