import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Plate, SmallPlate } from '../../../components/Plate';
import { Row } from '../../../components/Row';
import { openPage } from '../../../utils/navigation';

const STEPS = ['building', 'lots', 'call'];

export function FirstBuildingGuide() {
  const { t } = useTranslation();
  return (
    <>
      <Plate overline={t('desk.guide.overline')} title={t('desk.guide.title')} detail={t('desk.guide.detail')}>
        <Button icon={Plus} label={t('desk.buildings.add')} onPress={() => openPage('StaffBuildingForm')} />
      </Plate>
      <View>
        {STEPS.map((step, index) => (
          <Row
            key={step}
            leading={<SmallPlate text={String(index + 1)} isMuted={index > 0} />}
            title={t(`desk.guide.${step}`)}
            detail={t(`desk.guide.${step}Detail`)}
          />
        ))}
      </View>
    </>
  );
}
