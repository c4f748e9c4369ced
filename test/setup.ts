import { removeTestDevices } from './testDevice';

afterAll(removeTestDevices);
