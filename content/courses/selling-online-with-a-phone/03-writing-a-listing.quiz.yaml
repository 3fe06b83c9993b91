- prompt: Which title is most likely to be found in a search?
  options:
  - Every kitchen needs one of these lovely things
  - Hot deal, today only
  - New stock has arrived
  - Steel cooking pot with lid, 5 litres
  correctIndex: 3
  explanation: It contains the words that someone wanting a pot would type.
- prompt: What is the most helpful way to give the size of a dress?
  options:
  - Its measurements in centimetres
  - The word medium
  - The phrase fits most people
  - The age of the person modelling it
  correctIndex: 0
  explanation: A buyer can compare measurements with a dress that already fits her.
- prompt: Five buyers have asked whether a lamp comes with a bulb. What should you do?
  options:
  - Reply to them more quickly
  - Lower the price of the lamp
  - Put the answer in the listing
  - Remove the bulb from the photo
  correctIndex: 2
  explanation: A repeated question shows what the description is missing.
- prompt: Why give each colour and size its own code?
  options:
  - To hide the price from rivals
  - To make the goods seem imported
  - To avoid taking photos
  - To prevent mistakes about which one is wanted
  correctIndex: 3
  explanation: A code names one exact item in a few characters.
- prompt: What is a likely result of writing "Message for price"?
  options:
  - The listing appears in more searches
  - Some interested buyers move on
  - Buyers trust you more
  - You spend less time replying
  correctIndex: 1
  explanation: Asking takes effort, and many people assume that a hidden price is high.
