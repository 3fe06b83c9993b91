- prompt: Which job belongs to the operating system?
  options:
  - Setting the price of mobile data
  - Writing the text of web pages
  - Sharing memory among apps
  - Making the storage chip larger
  correctIndex: 2
  explanation: It manages the hardware so that many apps can use it together.
- prompt: Which request should make you most suspicious?
  options:
  - A calculator asking to read messages
  - A map asking for your location
  - A recorder asking for the microphone
  - A scanner asking for the camera
  correctIndex: 0
  explanation: Doing sums does not require reading your messages.
- prompt: You rename song.mp3 as song.jpg. What does the file now contain?
  options:
  - The same sound as before
  - A picture of the singer
  - Nothing, as it has been erased
  - A smaller copy of the song
  correctIndex: 0
  explanation: A name is only a label, so the bytes inside are unchanged.
- prompt: Which is the safest backup of records kept on a phone?
  options:
  - A copy in another folder
  - A screenshot in the gallery
  - A copy on the card in the phone
  - A copy on a card stored at home
  correctIndex: 3
  explanation: A backup must survive the loss of the phone itself.
- prompt: Your sales app stores its records only on the phone. Which action would erase them?
  options:
  - Clearing its cache
  - Restarting the phone
  - Closing the app
  - Clearing its data
  correctIndex: 3
  explanation: The records are the app's data. The cache holds only temporary copies.
