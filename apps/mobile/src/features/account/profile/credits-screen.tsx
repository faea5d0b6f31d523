import { Fragment } from 'react';

import { NavigationHeader } from '@/ui/header';
import { ListGroup, ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { SectionHeader } from '@/ui/section-header';

const CREDITS = {
  'Pose model': [{ title: 'BlazePose', subtitle: 'Google MediaPipe · Apache License 2.0' }],
  'Map and places': [
    { title: 'OpenStreetMap', subtitle: '© OpenStreetMap contributors · Open Database License' },
    { title: 'Protomaps Basemap', subtitle: 'Map style · BSD 3-Clause License' },
    { title: 'MapLibre', subtitle: 'Map rendering · BSD 2-Clause License' },
    { title: 'Natural Earth', subtitle: 'World outline · Public domain' },
    { title: 'GeoNames', subtitle: 'Cities, a selection from geonames.org · CC BY 4.0' },
  ],
  'Type and icons': [
    {
      title: 'Barlow Condensed',
      subtitle: 'The Barlow Project Authors · SIL Open Font License 1.1',
    },
    { title: 'Inter', subtitle: 'The Inter Project Authors · SIL Open Font License 1.1' },
    { title: 'Noto Sans', subtitle: 'The Noto Project Authors · SIL Open Font License 1.1' },
    { title: 'Lucide', subtitle: 'Icons · ISC License' },
    { title: 'React Native Body Highlighter', subtitle: 'Muscle figures · MIT License' },
  ],
};

export function CreditsScreen() {
  return (
    <Screen header={<NavigationHeader title="Credits" />}>
      {Object.entries(CREDITS).map(([sectionTitle, credits]) => (
        <Fragment key={sectionTitle}>
          <SectionHeader title={sectionTitle} />
          <ListGroup>
            {credits.map((credit) => (
              <ListRow key={credit.title} {...credit} />
            ))}
          </ListGroup>
        </Fragment>
      ))}
    </Screen>
  );
}
