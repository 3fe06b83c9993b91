- prompt: Why should the home page be named index.html?
  options:
  - Other names cannot use CSS
  - Servers look for that name by default
  - It makes the file smaller
  - Browsers cannot open any other file name
  correctIndex: 1
  explanation: When an address names no file, the server normally sends the index page.
- prompt: A page weighs 800 KB and the connection delivers 40 KB a second. About how long does it take?
  options:
  - 20 seconds
  - 32 seconds
  - 5 seconds
  - 200 seconds
  correctIndex: 0
  explanation: 'Divide the weight by the speed: 800 ÷ 40 = 20.'
- prompt: You upload a private file with your site but do not link to it. Who can open it?
  options:
  - Only you
  - Only the hosting company's staff
  - Anyone who finds its address
  - Nobody until it is linked
  correctIndex: 2
  explanation: Every file in a published folder can be requested.
- prompt: A timetable shows cancelled classes only by making them red. What is the best improvement?
  options:
  - Use a brighter red
  - Make the other classes green
  - Explain the colour in the footer
  - Add the word Cancelled
  correctIndex: 3
  explanation: Words reach people who cannot tell colours apart or who listen to the page.
- prompt: You changed a price in the file on your phone, but customers still see the old one. What is the likely reason?
  options:
  - The domain must be bought again
  - The page is too heavy
  - Static pages can never change
  - The new file has not been uploaded
  correctIndex: 3
  explanation: Visitors receive the server's copy, which stays the same until you replace it.
