- prompt: You shake a packed box of cups and hear them move. What should you do?
  options:
  - Write a warning on the box
  - Add more tape outside
  - Use a bigger box
  - Fill the gaps with padding
  correctIndex: 3
  explanation: Things that can move inside a parcel can knock together and break.
- prompt: Riders often find that your buyers are not at home. What is the cheapest remedy?
  options:
  - Send the rider twice
  - Confirm with each buyer before sending
  - Leave parcels by the road
  - Change to a faster delivery company
  correctIndex: 1
  explanation: A short message prevents a trip that you would have to pay for.
- prompt: Six separate trips cost 50 each. One round with all six parcels costs 180. How much does the round save?
  options:
  - '120'
  - '130'
  - '30'
  - '300'
  correctIndex: 0
  explanation: 'Compare the totals: 6 × 50 − 180 = 120.'
- prompt: You sent the wrong colour. Who should pay for the exchange trip?
  options:
  - The buyer
  - The rider
  - You, the seller
  - Buyer and seller equally
  correctIndex: 2
  explanation: The customer should not lose money because of your error.
- prompt: When should a buyer learn the delivery charge?
  options:
  - Before agreeing to the order
  - When the parcel has been sent
  - When the rider arrives
  - Only if she asks about it
  correctIndex: 0
  explanation: A surprise charge damages trust and leads to refused parcels.
