export { MakeRoomPage as default } from '@/pages/MakeRoomPage';
