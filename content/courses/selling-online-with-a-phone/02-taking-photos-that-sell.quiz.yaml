- prompt: Where will you usually get the best product photo?
  options:
  - In direct sun at midday
  - Under one bulb at night
  - In the shade near an open door
  - In a dark room with the flash on
  correctIndex: 2
  explanation: Soft daylight shows true colours without hard shadows.
- prompt: Your product appears as a dark shape against a bright window. What should you change?
  options:
  - Zoom in more closely
  - Turn so that the light comes from the side
  - Add a colourful filter
  - Put it nearer to the glass
  correctIndex: 1
  explanation: The light needs to fall on the surface that the camera sees.
- prompt: Buyers keep asking how large your clay pots are. Which photo would help most?
  options:
  - A close view of the pattern
  - A pot alone on white paper
  - A pot held in someone's hands
  - A pot seen from directly above
  correctIndex: 2
  explanation: Something familiar in the picture lets people judge the size.
- prompt: A used phone that you are selling has a cracked corner. What should you do?
  options:
  - Photograph only the other side
  - Use the maker's official picture
  - Mention it after payment
  - Show the crack in a clear photo
  correctIndex: 3
  explanation: A buyer who knows about the fault beforehand will not feel cheated.
- prompt: Which edit is fair to the buyer?
  options:
  - Cropping out a messy table edge
  - Making faded cloth look bright
  - Removing a stain from the shirt
  - Stretching a mat to look longer
  correctIndex: 0
  explanation: It tidies the picture without changing how the product itself appears.
