import { registerApp } from '@/register-app';
import { createDeviceServices } from '@/services/device-services';

registerApp(createDeviceServices());
