import { useNavigation } from '@react-navigation/native';
import { Row } from '../../common/row.js';
import { useSignOut } from '../../components/use-sign-out.js';

export function SignOutRow() {
  const signOut = useSignOut();
  return <Row icon="logout" title="Sign out" onPress={signOut} />;
}

export function DeleteAccountRow() {
  const navigation = useNavigation();
  return (
    <Row
      icon="account-remove-outline"
      title="Delete account"
      tone="danger"
      hasChevron
      onPress={() => navigation.navigate('DeleteAccount')}
    />
  );
}
