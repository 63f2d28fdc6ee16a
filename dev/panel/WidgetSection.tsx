import { useState } from 'react';
import { WidgetPreview } from '../../components/widgets/WidgetPreview';
import { handleWidgetPress } from '../../services/widgets/handleWidgetPress';
import { DARK_COLORS, LIGHT_COLORS } from '../../theme/colors';
import type { WidgetPress } from '../../types/widget';
import { PanelSection, type SectionProps } from './PanelSection';

const SIZES = [
  { width: 158, height: 158 },
  { width: 338, height: 158 },
];

/** Shows what the Android widget draws. Its buttons go through the queue, as on a phone. */
export const WidgetSection = ({ services }: SectionProps) => {
  const [isDark, setIsDark] = useState(false);
  const view = services.widgetHost.getView();
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const handlePress = (press: WidgetPress) =>
    void handleWidgetPress(services, press, services.clock.getNow());

  return (
    <PanelSection title="Widgets" isOpen={false}>
      <p>Activate Premium above, then turn them on in Settings, under Widgets and watch.</p>
      <label className="row">
        <input type="checkbox" checked={isDark} onChange={({ target }) => setIsDark(target.checked)} />
        Dark home screen
      </label>
      <div
        id="widgets"
        className="row"
        style={{ padding: 5, borderRadius: 28, background: LIGHT_COLORS.track }}
      >
        {view &&
          SIZES.map((size) => (
            <WidgetPreview key={size.width} {...size} view={view} colors={colors} onPress={handlePress} />
          ))}
      </div>
    </PanelSection>
  );
};
