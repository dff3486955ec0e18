import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';
import { App } from '@/app/App';
import { PreviewMenu } from './PreviewMenu';
import { previewServices } from './preview-services';

// Detaches the inactive tab, which is the default on a phone only.
enableScreens();

registerRootComponent(function Preview() {
  return (
    <>
      <App services={previewServices} />
      <PreviewMenu />
    </>
  );
});
