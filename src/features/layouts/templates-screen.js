import { useState } from 'react';

import { Button } from '../../common/button.js';
import { Chip, ChipRow } from '../../common/chip.js';
import { ScrollScreen } from '../../common/screen.js';
import { LayoutTile, TileGrid } from '../../components/layout-tile.js';
import { BLANK_TEMPLATE, TEMPLATES } from './templates.js';

const FILTERS = [
  { label: 'All', type: null },
  { label: 'Caddies', type: 'caddy' },
  { label: 'Cabinets', type: 'cabinet' },
  { label: 'Modular grid', type: 'baseplate' },
];

export function TemplatesScreen({ navigation, route }) {
  const [selectedType, setSelectedType] = useState(null);
  const templates = TEMPLATES.filter(
    ({ type }) => selectedType === null || type === selectedType,
  );

  function openEditor(templateId) {
    navigation.navigate('LayoutEditor', { ...route.params, templateId });
  }

  return (
    <ScrollScreen
      title="Choose a layout"
      footer={
        <Button
          label="Start from a blank grid"
          icon="grid"
          variant="secondary"
          onPress={() => openEditor(BLANK_TEMPLATE.id)}
        />
      }
    >
      <ChipRow isInset>
        {FILTERS.map(({ label, type }) => (
          <Chip
            key={label}
            label={label}
            isSelected={type === selectedType}
            onPress={() => setSelectedType(type)}
          />
        ))}
      </ChipRow>
      <TileGrid>
        {templates.map(({ id, title, detail, layout }) => (
          <LayoutTile
            key={id}
            layout={layout}
            title={title}
            detail={detail}
            aria-label={`${title}, ${detail}`}
            onPress={() => openEditor(id)}
          />
        ))}
      </TileGrid>
    </ScrollScreen>
  );
}
