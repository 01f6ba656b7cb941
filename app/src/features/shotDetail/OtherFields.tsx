import type { Session } from '@cricket/core/contracts/session';
import type { Shot } from '@cricket/core/contracts/shot';
import { describeScore } from '@cricket/core/scoring/describeScore';
import { FIELD_SETUPS, type FieldSetup } from '@cricket/core/scoring/fieldSetups';
import { scoreShot } from '@cricket/core/scoring/scoreShot';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/SectionHeader';
import { getCenteredViewBox } from '../field/fieldGeometry';
import { FieldMap } from '../field/FieldMap';
import { ShotLines } from '../field/ShotLines';
import { RunsBadge } from '../shots/RunsBadge';

const MAP_SIZE = 56;

interface OtherFieldsProps {
  session: Session;
  shot: Shot;
}

/** The shot's result under every field setup. */
export function OtherFields(props: OtherFieldsProps): ReactNode {
  return (
    <>
      <SectionHeader title="Against other fields" />
      {FIELD_SETUPS.map((setup) => (
        <FieldResult key={setup.id} {...props} setup={setup} />
      ))}
    </>
  );
}

function FieldResult({
  session: { battingHand, fieldSetupId },
  shot,
  setup,
}: OtherFieldsProps & { setup: FieldSetup }): ReactNode {
  const isPlayedSetup = setup.id === fieldSetupId;
  // The stored score stands, because a setup can have changed since the shot was played.
  const score = isPlayedSetup ? shot : scoreShot(shot.params, setup);
  const result = describeScore(score, setup);
  const subtitle = isPlayedSetup ? `${result} · as played` : result;
  return (
    <View accessible aria-label={`${setup.name}: ${subtitle}`}>
      <ListRow
        title={setup.name}
        subtitle={subtitle}
        leading={
          <View>
            <FieldMap setup={setup} battingHand={battingHand} size={MAP_SIZE} />
            <Svg viewBox={getCenteredViewBox(MAP_SIZE)} style={StyleSheet.absoluteFill}>
              <ShotLines scores={[score]} radius={MAP_SIZE / 2 - 1} battingHand={battingHand} />
            </Svg>
          </View>
        }
        trailing={<RunsBadge score={score} />}
      />
    </View>
  );
}
