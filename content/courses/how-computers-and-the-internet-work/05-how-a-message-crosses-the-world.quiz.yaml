- prompt: What does a router mainly look at when passing on a packet?
  options:
  - The words of the message
  - Its destination address
  - The sender's phone number
  - The name of the file
  correctIndex: 1
  explanation: The destination is all it needs in order to choose the next step.
- prompt: Pieces of a file arrive in the order 2, 3, 1. What does TCP do?
  options:
  - Asks for the whole file again
  - Keeps them in arrival order
  - Throws away the late piece
  - Sorts them using their numbers
  correctIndex: 3
  explanation: Nothing is missing, so the pieces only need to be put in order.
- prompt: Why does a live call usually skip a lost packet?
  options:
  - It would come too late to be useful
  - Speech is not sent in packets
  - Calls do not use addresses
  - Routers refuse to carry a sound twice
  correctIndex: 0
  explanation: The conversation has moved on before a replacement could arrive.
- prompt: You leave the school Wi-Fi and switch to mobile data. What normally changes?
  options:
  - Your phone number
  - Your email address
  - Your IP address
  - Your passwords
  correctIndex: 2
  explanation: The address is supplied by whichever network you are using.
- prompt: A sea cable breaks, yet foreign sites still open slowly. What is the likely reason?
  options:
  - Packets are crossing the gap by Bluetooth
  - Phones are guessing the missing data
  - Sites have changed their names
  - Packets are taking another route
  correctIndex: 3
  explanation: Routers use other paths, which may be longer and more crowded.
