- prompt: The file map.png is in a folder called pictures, which sits beside your page. Which src is right?
  options:
  - pictures/map.png
  - map.png
  - map.png/pictures
  - https://map.png
  correctIndex: 0
  explanation: The path names the folder first and then the file inside it.
- prompt: Which alt text is best for a product photo?
  options:
  - A photo of one of our products
  - IMG_2041.jpg
  - Sandals shoes cheap best buy sale now
  - Brown leather sandals with a buckle
  correctIndex: 3
  explanation: It tells someone who cannot see the photo what it shows.
- prompt: You set width="100" on a photo of 4 MB. How much does a visitor download?
  options:
  - About 100 KB
  - About 1 MB
  - The whole 4 MB
  - Only the alt text
  correctIndex: 2
  explanation: The attribute changes the displayed size and leaves the file as it is.
- prompt: Which link text helps a reader most?
  options:
  - Click here to see it
  - Download the exam timetable
  - More information
  - Follow this link
  correctIndex: 1
  explanation: The words make sense alone and say what the link leads to.
- prompt: A page asks for logo.png, but the server holds Logo.png. What is likely?
  options:
  - The server will rename the file
  - The whole page will be blank
  - The picture will not load
  - The picture will load slowly
  correctIndex: 2
  explanation: Most servers treat capital and small letters in file names as different.
