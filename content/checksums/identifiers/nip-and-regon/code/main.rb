# Numery NIP i REGON: sprawdza cyfry kontrolne liczone modulo 11.
# Wejście: q, a potem q wierszy z numerami (spacje i kreski są pomijane).
# Wyjście: NIP, REGON albo NIE dla każdego wiersza.

NIP_WEIGHTS = [6, 5, 7, 2, 3, 4, 5, 6, 7].freeze
REGON_WEIGHTS = [8, 9, 2, 3, 4, 5, 6, 7].freeze
LOCAL_WEIGHTS = [2, 4, 8, 5, 0, 9, 7, 3, 6, 1, 2, 4, 8].freeze

def compute_remainder(digits, weights)
  weights.zip(digits.chars).sum { |weight, digit| weight * digit.to_i } % 11
end

def valid_nip?(nip)
  # Reszta 10 nie jest równa żadnej cyfrze, więc taki numer odpada.
  nip.match?(/\A\d{10}\z/) && compute_remainder(nip, NIP_WEIGHTS) == nip[9].to_i
end

def regon_check_digit?(regon, weights)
  # REGON zapisuje resztę 10 jako 0.
  compute_remainder(regon, weights) % 10 == regon[weights.size].to_i
end

def valid_regon?(regon)
  return false unless regon.match?(/\A(\d{9}|\d{14})\z/)

  # Numer jednostki lokalnej zaczyna się od pełnego numeru podmiotu.
  regon_check_digit?(regon, REGON_WEIGHTS) &&
    (regon.size == 9 || regon_check_digit?(regon, LOCAL_WEIGHTS))
end

def main
  $stdin.set_encoding(Encoding::UTF_8)
  $stdin.gets.to_i.times do
    number = $stdin.gets.chomp.delete(' -')
    if valid_nip?(number)
      puts 'NIP'
    else
      puts valid_regon?(number) ? 'REGON' : 'NIE'
    end
  end
end

main if __FILE__ == $PROGRAM_NAME
