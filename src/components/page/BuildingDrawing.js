import { View } from 'react-native';
import { G, Path, Svg } from 'react-native-svg';
import { useColors } from '#src/components/theme';

const WIDTH = 320;
const HEIGHT = 178;
const BAYS = [52, 106, 160, 214, 268];

/** @param {(x: number) => string} draw */
const inEachBay = (draw) => BAYS.map(draw).join('');

const ROOF = 'M18 62 34 24h252l16 38z';
const CHIMNEYS = 'M66 24V11h26v13M72 11V4m7 7V4m7 7V4M228 24V11h26v13M234 11V4m7 7V4m7 7V4';
const WALLS = 'M12 62h296v5H12zM18 67v111M302 67v111M18 121h284';
const DORMERS = inEachBay((x) => `M${x - 9} 62V44a9 9 0 0 1 18 0v18zM${x} 35v27M${x - 9} 47h18`);
const WINDOWS = [78, 133]
  .map((y) => inEachBay((x) => `M${x - 11} ${y}h22v43h-22zM${x} ${y}v43M${x - 11} ${y + 11}h22`))
  .join('');
const BALCONY = `M14 107h292v14H14z${Array.from({ length: 48 }, (_, bar) => `M${19 + bar * 6} 107v14`).join('')}`;
const LINTELS = inEachBay((x) => `M${x - 15} 129h30M${x - 14} 164h28v12h-28zM${x - 7} 164v12m7-12v12m7-12v12`);

/** The upper floors of a Paris building, standing on the firm's plate. */
export function BuildingDrawing() {
  const colors = useColors();
  return (
    <View aria-hidden style={{ width: '100%', aspectRatio: WIDTH / HEIGHT }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <G stroke={colors.action} strokeWidth={1.25} strokeLinejoin="round" strokeLinecap="round" fill="none">
          <Path d={ROOF} fill={colors.actionTint} />
          <Path d={CHIMNEYS + WALLS} />
          <Path d={DORMERS} fill={colors.ground} />
          <Path d={WINDOWS} fill={colors.actionTint} />
          <Path d={BALCONY + LINTELS} strokeWidth={1} />
        </G>
      </Svg>
    </View>
  );
}
