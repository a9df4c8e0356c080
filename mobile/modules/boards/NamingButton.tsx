import { LIMITS } from '@cards/domain/limits';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { PromptSheet } from '@/components/ui/PromptSheet';
import { showFailure } from '@/services/refusals';

/** Asks for a name and creates something on the server. A failure is shown, and keeps what was typed. */
export function NamingButton({ label, create }: { label: string; create: (name: string) => Promise<unknown> }) {
  const [asking, setAsking] = useState(false);
  const submit = (name: string) =>
    create(name).catch((error: unknown) => {
      showFailure(error);
      return false;
    });
  return (
    <>
      <Button compact variant="soft" icon="plus" label={label} onPress={() => setAsking(true)} />
      {asking && (
        <PromptSheet title={label} maxLength={LIMITS.name} onSubmit={submit} onClose={() => setAsking(false)} />
      )}
    </>
  );
}
