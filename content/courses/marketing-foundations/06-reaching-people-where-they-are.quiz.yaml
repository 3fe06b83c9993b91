- prompt: You spend 900 on leaflets. Thirty people enquire and six buy. What is the customer acquisition cost?
  options:
  - '30'
  - '25'
  - '150'
  - '180'
  correctIndex: 2
  explanation: 'Only paying customers count: 900 ÷ 6 = 150.'
- prompt: Who would be the best marketing partner for a wedding photographer?
  options:
  - Another wedding photographer
  - A seller of farm tools
  - A primary school teacher
  - A maker of wedding cakes
  correctIndex: 3
  explanation: The cake maker meets the same customers at the right time and is not a rival.
- prompt: Posters cost 300 and bring 10 customers. Radio costs 2,000 and brings 20. Which wins customers more cheaply?
  options:
  - Radio, at 20 each
  - Posters, at 30 each
  - Radio, at 100 each
  - Posters, at 10 each
  correctIndex: 1
  explanation: Posters cost 300 ÷ 10 = 30 for each customer, against 100 for radio.
- prompt: What is the simplest way to learn which channel works?
  options:
  - Ask the advertiser for an opinion
  - Ask each new buyer how they heard of you
  - Compare the sizes of the audiences
  - Choose the one that cost most
  correctIndex: 1
  explanation: A tally of answers connects real customers with the channel that brought them.
- prompt: Why might a city radio advertisement be poor value for a village barber?
  options:
  - Most listeners live too far away
  - Radio cannot mention any prices
  - Nobody trusts what is said on the radio
  - Haircuts need no promotion
  correctIndex: 0
  explanation: He would pay to reach many people who could never become customers.
