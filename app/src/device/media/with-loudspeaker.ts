import { CodeGenerator, withAppDelegate, withMainApplication, type ConfigPlugin } from 'expo/config-plugins';

// WebRTC treats every stream as a phone call, and react-native-webrtc can change that only from native code.

/**
 * The default session plays through the earpiece. The category stays `playAndRecord` for viewers too: WebRTC's audio
 * unit always opens its input, and can stay silent in a playback-only session.
 */
const IOS_SETUP = `    let audioConfiguration = RTCAudioSessionConfiguration()
    audioConfiguration.category = AVAudioSession.Category.playAndRecord.rawValue
    audioConfiguration.mode = AVAudioSession.Mode.videoChat.rawValue
    audioConfiguration.categoryOptions = [.defaultToSpeaker, .allowBluetooth, .allowBluetoothA2DP]
    RTCAudioSessionConfiguration.setWebRTC(audioConfiguration)`;

/** The default usage, voice communication, has the routing and the volume of a call. */
const ANDROID_SETUP = `    val audioAttributes = android.media.AudioAttributes.Builder()
      .setUsage(android.media.AudioAttributes.USAGE_MEDIA)
      .setContentType(android.media.AudioAttributes.CONTENT_TYPE_SPEECH)
      .build()
    com.oney.WebRTCModule.WebRTCModuleOptions.getInstance().audioDeviceModule =
      org.webrtc.audio.JavaAudioDeviceModule.builder(this)
        .setAudioAttributes(audioAttributes)
        .setEnableVolumeLogger(false)
        .createAudioDeviceModule()`;

/** Throws if no line matches `anchor`. A repeated prebuild replaces the block that has the same `tag`. */
function insertAfter(src: string, anchor: RegExp, tag: string, newSrc: string): string {
  return CodeGenerator.mergeContents({ src, anchor, tag, newSrc, offset: 1, comment: '//' }).contents;
}

const withIosLoudspeaker: ConfigPlugin = (appConfig) =>
  withAppDelegate(appConfig, (config) => {
    const file = config.modResults;
    file.contents = insertAfter(
      file.contents,
      /^import React$/,
      'loudspeaker-imports',
      'import AVFoundation\nimport WebRTC',
    );
    file.contents = insertAfter(
      file.contents,
      /reactNativeFactory = factory/,
      'loudspeaker-setup',
      IOS_SETUP,
    );
    return config;
  });

const withAndroidLoudspeaker: ConfigPlugin = (appConfig) =>
  withMainApplication(appConfig, (config) => {
    const file = config.modResults;
    file.contents = insertAfter(file.contents, /super\.onCreate\(\)/, 'loudspeaker-setup', ANDROID_SETUP);
    return config;
  });

const withLoudspeaker: ConfigPlugin = (appConfig) => withAndroidLoudspeaker(withIosLoudspeaker(appConfig));

export default withLoudspeaker;
