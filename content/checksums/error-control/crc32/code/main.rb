# CRC-32: oblicza sumę kontrolną stosowaną w formatach ZIP i PNG.
# Wejście: jeden wiersz, traktowany jako bajty UTF-8.
# Wyjście: suma zapisana ośmioma cyframi szesnastkowymi.

REVERSED_POLYNOMIAL = 0xEDB8_8320

# Wykonuje osiem kroków dzielenia dla rejestru równego `index`.
def compute_table_entry(index)
  entry = index
  8.times do
    entry = entry.odd? ? (entry >> 1) ^ REVERSED_POLYNOMIAL : entry >> 1
  end
  entry
end

TABLE = Array.new(256) { |index| compute_table_entry(index) }.freeze

def compute_crc32(data)
  # Dzięki jedynkom na starcie liczą się też początkowe bajty zerowe.
  crc = 0xFFFF_FFFF
  data.each_byte { |byte| crc = (crc >> 8) ^ TABLE[(crc ^ byte) & 0xFF] }
  crc ^ 0xFFFF_FFFF
end

def main
  data = $stdin.binmode.gets.to_s.chomp
  puts format('%08x', compute_crc32(data))
end

main if __FILE__ == $PROGRAM_NAME
