- prompt: A shop's scanner reads the barcode on a tin. Which job is the scanner doing?
  options:
  - Output
  - Storage
  - Input
  - Printing
  correctIndex: 2
  explanation: It brings information from the outside world into the computer.
- prompt: The power fails and an unsaved letter disappears. Where was it being held?
  options:
  - In storage
  - On the memory card
  - On the SIM
  - In RAM
  correctIndex: 3
  explanation: RAM loses its contents without power, while saved work stays in storage.
- prompt: What will adding a memory card allow?
  options:
  - Running more apps at once
  - Calculating faster
  - Getting a stronger signal
  - Keeping more photos and songs
  correctIndex: 3
  explanation: A card adds storage and leaves the RAM and processor as they were.
- prompt: Which of these is software?
  options:
  - A touch screen
  - A charging cable
  - A calculator app
  - A processor core
  correctIndex: 2
  explanation: An app is a set of instructions. The others are things you can touch.
- prompt: Why can one phone act as a clock, a map and a notebook?
  options:
  - It has a separate processor for each
  - It can follow different programs
  - Its battery changes the circuits
  - Its screen stores all three
  correctIndex: 1
  explanation: The same hardware does a new job whenever it is given new instructions.
