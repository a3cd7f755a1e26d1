import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '#src/components/basics/Button';
import { Plate, SmallPlate } from '#src/components/basics/Plate';
import { Row } from '#src/components/basics/Row';
import { openPage } from '#src/utils/navigation';

const STEPS = ['building', 'lots', 'call'];

export function FirstBuildingGuide() {
  const { t } = useTranslation();
  return (
    <>
      <Plate overline={t('staff.guide.overline')} title={t('staff.guide.title')} detail={t('staff.guide.detail')}>
        <Button icon={Plus} label={t('staff.buildings.add')} onPress={() => openPage('StaffBuildingForm')} />
      </Plate>
      <View>
        {STEPS.map((step, index) => (
          <Row
            key={step}
            leading={<SmallPlate text={String(index + 1)} isMuted={index > 0} />}
            title={t(`staff.guide.${step}`)}
            detail={t(`staff.guide.${step}Detail`)}
          />
        ))}
      </View>
    </>
  );
}
