- prompt: What do full Wi-Fi bars tell you?
  options:
  - The link to the router is strong
  - The internet is working
  - The connection is free to use
  - The website you want is running well
  correctIndex: 0
  explanation: The bars measure only the step between your device and the router.
- prompt: At 8 Mbps, what is the shortest time needed to download 40 MB?
  options:
  - 5 seconds
  - 320 seconds
  - 8 seconds
  - 40 seconds
  correctIndex: 3
  explanation: 'Change bytes to bits before dividing: 40 × 8 ÷ 8 = 40.'
- prompt: Which action uses no mobile data?
  options:
  - Browsing through a phone's hotspot
  - Sending a chat photo on 4G
  - Sending a song over Bluetooth
  - Streaming radio on a bus
  correctIndex: 2
  explanation: Bluetooth carries the file directly between two nearby devices.
- prompt: Voices on a call are clear but arrive two seconds late. What is the problem?
  options:
  - High bandwidth
  - High latency
  - Full storage
  - Low volume
  correctIndex: 1
  explanation: Latency is the delay in delivery, whatever the quality of the sound.
- prompt: You watch a video through your brother's phone hotspot. Whose bundle is used?
  options:
  - Yours alone
  - His alone
  - Half of each
  - Nobody's
  correctIndex: 1
  explanation: His phone fetches the video over mobile data and passes it on by Wi-Fi.
