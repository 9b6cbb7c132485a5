import { useState } from 'react';
import { IconButton } from '../../components/Button';
import { Field } from '../../components/Field';

/** @typedef {Partial<React.ComponentProps<typeof Field>>} FieldProps */

/** @param {FieldProps} props */
export function NameField(props) {
  return (
    <Field
      label="Your name"
      hint="Shown on your reviews."
      autoComplete="name"
      autoCapitalize="words"
      {...props}
    />
  );
}

/** @param {FieldProps} props */
export function EmailField(props) {
  return (
    <Field
      label="Email"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

/** @param {FieldProps} props */
export function CodeField(props) {
  return <Field label="Code" inputMode="numeric" autoComplete="one-time-code" {...props} />;
}

/** @param {FieldProps & { isNew?: boolean }} props */
export function PasswordField({ isNew = false, label = 'Password', ...props }) {
  const [isShown, setIsShown] = useState(false);
  return (
    <Field
      label={label}
      hint={isNew ? 'At least 8 characters.' : undefined}
      secureTextEntry={!isShown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      after={
        <IconButton
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          label={`${isShown ? 'Hide' : 'Show'} ${label.toLowerCase()}`}
          color="muted"
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...props}
    />
  );
}
