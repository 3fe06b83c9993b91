- prompt: Where is a file that is stored in the cloud?
  options:
  - On a company's servers
  - In the nearest phone mast
  - On your SIM
  - In the phone's RAM
  correctIndex: 0
  explanation: The cloud is a name for computers that you reach through the internet.
- prompt: You have 1,200 MB and use 80 MB a day. How long will it last?
  options:
  - 12 days
  - 20 days
  - 15 days
  - 30 days
  correctIndex: 2
  explanation: 'Divide the bundle by the daily use: 1,200 ÷ 80 = 15.'
- prompt: You write notes offline in an app that syncs, then lose the phone before reconnecting. What is on the server?
  options:
  - All the notes, new and old
  - Only the notes from the last sync
  - Only the new notes
  - No notes of any kind
  correctIndex: 1
  explanation: The new work never had a connection over which to be copied.
- prompt: Which activity is likely to use the most data?
  options:
  - Uploading a ten minute video
  - Reading a saved book for hours
  - Sending fifty text chats
  - Playing a downloaded song all day
  correctIndex: 0
  explanation: Sending counts against a bundle too, and video is far larger than text.
- prompt: Your bundle shrinks overnight while you sleep. What should you check first?
  options:
  - Free space in storage
  - Data use listed by app
  - The screen brightness
  - The age of the battery
  correctIndex: 1
  explanation: That list reveals which app is using data in the background.
