# Definitions written for Mynah, where WordNet lacks the word or leads with a dated or narrow sense.
abeg: please, in Nigerian Pidgin
abiotic: not living, as with the water, soil and light of a habitat
adjective: a word that describes a noun, such as tall or blue
adverb: a word that says how, when or where something happens, such as slowly
app: a program for a phone or computer
bank: a business that keeps and lends money|the land along the side of a river
battery: a device that stores electrical energy
blog: a website on which someone posts their writing regularly
business: the activity of buying and selling goods or services|a company or shop
cell: the smallest unit of a living thing|a small room, as in a prison
chat: a friendly, informal talk
china: a large country in East Asia, when it has a capital letter|fine porcelain
democracy: government by the people, usually through leaders whom they elect
energy: the capacity to do work, as in heat, light or motion|the strength to be active
entrepreneurship: starting a business and taking on its risk in the hope of profit
gay: attracted to people of the same sex|cheerful, in older English
gregarious: fond of company|living in groups, as some animals do
hashtag: a word after a hash sign that labels a post on social media
matter: anything that has mass and takes up space|a subject or problem
meme: a picture, video or joke that people copy and share online
mouse: a small rodent with a long tail|a hand-held device that moves a computer's pointer
noun: a word that names a person, place, thing or idea
osmoregulation: the way a living thing keeps its water and salts in balance
photosynthesis: the process by which green plants use sunlight to make food from water and carbon dioxide
plant: a living thing that grows in soil and makes its food from sunlight|a factory
plasmolysis: the shrinking of a plant cell's contents away from its wall as it loses water
podcast: a series of recorded talks that you can listen to online
resilience: the ability to recover from difficulty, or to spring back into shape
science: the study of the natural world through observation and experiment
selfie: a photo that you take of yourself
stress: worry or strain caused by a difficult situation|emphasis on a word or syllable
turkey: a large bird kept for its meat|the country Turkiye, when it has a capital letter
twitter: the former name of the social network X|a series of chirps
verb: a word for an action or a state, such as run or be
virus: a tiny germ that multiplies inside living cells|a harmful program that copies itself between computers
wahala: trouble, in Nigerian Pidgin
wifi: a way of connecting devices to a network without cables
