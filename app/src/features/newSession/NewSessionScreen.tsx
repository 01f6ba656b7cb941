import { sessionOptionsSchema, type SessionOptions } from '@cricket/core/contracts/session';
import { toSessionOptions } from '@cricket/core/schedule/toSessionOptions';
import { DEFAULT_SESSION_OPTIONS } from '@cricket/core/sessions/sessionOptions';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import Play from 'lucide-react-native/icons/play';
import Trophy from 'lucide-react-native/icons/trophy';
import { useEffect, type ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { DiscardGuard } from '../../navigation/DiscardGuard';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { FormTextField } from '../../ui/FormTextField';
import { getErrorMessage } from '../../ui/getErrorMessage';
import { StackHeader } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { Column } from '../../ui/Stack';
import { SwitchRow } from '../../ui/SwitchRow';
import { SPACING } from '../../ui/theme';
import { ChaseOptions } from '../chase/ChaseOptions';
import { FieldPicker } from '../field/FieldPicker';
import { ShareLiveRow } from '../liveCoaching/player/ShareLiveRow';
import { SensorStatusPill } from '../pairing/SensorStatusPill';
import { useUser } from '../profile/useUser';
import { BluetoothBanner } from '../recording/BluetoothBanner';
import { useRecorder, useSensorLink } from '../recording/RecordingProvider';
import { DrillCard } from '../schedule/DrillCard';
import { DEFAULT_SESSION_TITLE } from '../sessions/sessionText';
import { RecordVideoRow } from '../videos/capture/RecordVideoRow';

export function NewSessionScreen({ navigation, route }: ScreenProps<'NewSession'>): ReactNode {
  const scheduleItem = route.params?.scheduleItem;
  const user = useUser();
  const recorder = useRecorder();
  const link = useSensorLink();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(sessionOptionsSchema),
    defaultValues: {
      ...DEFAULT_SESSION_OPTIONS,
      ...(scheduleItem && toSessionOptions(scheduleItem)),
    },
  });
  const hasName = useWatch({ control, name: 'name', compute: Boolean });
  const { field: scoringOn } = useController({ control, name: 'scoringOn' });
  const { field: fieldSetupId } = useController({ control, name: 'fieldSetupId' });
  const { field: chase } = useController({ control, name: 'chase' });
  const { field: videoOn } = useController({ control, name: 'videoOn' });
  const { field: sharedLive } = useController({ control, name: 'sharedLive' });
  const start = useMutation({
    mutationFn: (options: SessionOptions) =>
      recorder.startSession(user, { ...options, chase: options.scoringOn ? options.chase : null }),
  });
  const sessionId = start.data;

  useEffect(() => void link.reconnectSensor(), [link]);

  // An effect, so that the discard guard is disabled first.
  useEffect(() => {
    if (sessionId) navigation.replace('LiveSession', { sessionId });
  }, [sessionId, navigation]);

  return (
    <Screen
      header={
        <StackHeader title="New session" isModal>
          <Column style={{ marginRight: SPACING.xs }}>
            <SensorStatusPill />
          </Column>
        </StackHeader>
      }
      footer={
        <>
          <ErrorText
            message={getErrorMessage(start.error, 'The session couldn’t be started. Try again.')}
          />
          <Button
            title="Start session"
            icon={Play}
            isIconFilled
            isBusy={start.isPending}
            onPress={handleSubmit((options) => start.mutate(options))}
          />
        </>
      }
    >
      <Column gap={SPACING.md}>
        <BluetoothBanner />
        <FormTextField
          control={control}
          name="name"
          label="Session name"
          isLabelHidden
          placeholder={DEFAULT_SESSION_TITLE}
          suffix={hasName ? undefined : 'Name, optional'}
          enterKeyHint="done"
        />
        {scheduleItem && <DrillCard item={scheduleItem} />}
        {scoringOn.value && (
          <FieldPicker
            fieldSetupId={fieldSetupId.value}
            battingHand={user.battingHand}
            onChange={fieldSetupId.onChange}
          />
        )}
        <Column>
          <SwitchRow
            icon={Trophy}
            title="Score game"
            subtitle={`Runs and outs against ${scoringOn.value ? 'this' : 'a'} field`}
            isOn={scoringOn.value}
            onChange={scoringOn.onChange}
          />
          {scoringOn.value && (
            <ChaseOptions
              fieldSetupId={fieldSetupId.value}
              chase={chase.value}
              onChange={chase.onChange}
            />
          )}
          <RecordVideoRow isOn={videoOn.value} onChange={videoOn.onChange} />
          <ShareLiveRow isOn={sharedLive.value} onChange={sharedLive.onChange} />
        </Column>
      </Column>
      <DiscardGuard
        isEnabled={Boolean(formState.dirtyFields.name) && !sessionId}
        title="Discard this session?"
        message="It hasn’t started, so its name won’t be saved."
      />
    </Screen>
  );
}
