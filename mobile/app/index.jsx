// The entry route only redirects.
import { Redirect } from 'expo-router';
import { useSession } from '../src/auth.jsx';

export default function Entry() {
  return <Redirect href={useSession().status === 'signedIn' ? '/classes' : '/sign-in'} />;
}
