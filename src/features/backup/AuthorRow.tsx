import { useState, type ReactElement } from 'react';

import { useSettings } from '../../data/useSettings';
import { Row } from '../../ui/Row';
import { AuthorSheet } from '../settings';

export function AuthorRow(): ReactElement {
  const { author } = useSettings();
  const [editing, setEditing] = useState(false);
  return (
    <>
      <Row
        label="Your name"
        detail={author || 'Not set, so your changes are unsigned'}
        onPress={() => setEditing(true)}
      />
      {editing && <AuthorSheet author={author} onClose={() => setEditing(false)} />}
    </>
  );
}
