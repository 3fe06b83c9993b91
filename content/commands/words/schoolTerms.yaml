# Terms that the dictionary takes from WordNet however rare they are, by subject.
biology: >-
  allele alveolus amylase anabolism angiosperm anther arthropod autotroph auxin axon bacillus
  biome biotic cambium carpel catabolism chloroplast chromatid cilium commensalism cotyledon
  cytoplasm dendrite dicotyledon endoskeleton epiglottis exoskeleton flagellum gamete genotype
  geotropism glomerulus glycolysis gymnosperm heterotroph heterozygous homeostasis homozygous
  ileum lysosome meiosis mitochondrion mitosis monocotyledon mutualism nephron organelle
  ovule parasitism peristalsis phagocytosis phenotype phloem phototropism
  protozoan rhizome ribosome saprophyte sepal stoma tropism vacuole villus xylem
  zygote
chemistry: >-
  adsorption alkane alkene alkyne allotrope amphoteric anion cation chromatography colloid
  covalent electronegativity endothermic enthalpy ester exothermic hydrolysis
  hygroscopic isomer molarity monomer reactant redox saponification solute stoichiometry
  titration valency
physics: >-
  ammeter capacitance centripetal diffraction diode galvanometer inductance joule kinematics
  resistivity solenoid voltmeter
mathematics: >-
  abscissa asymptote binomial commutative cosine factorial histogram locus quartile radian
  scalar scalene sine surd trapezium
language: >-
  allusion anaphora assonance bathos denouement diphthong enjambment homophone litotes metonymy
  morpheme phoneme synecdoche
society: >-
  bicameral diaspora globalization gerontocracy macroeconomics microeconomics
  monopsony oligopoly sustainability unicameral
geography: >-
  afforestation desertification harmattan isobar lithosphere troposphere
