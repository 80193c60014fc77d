# Liczby Catalana: zliczają poprawne nawiasowania z n par nawiasów.
# Wejście: liczba n od 0 do 35.
# Wyjście: liczby od C(0) do C(n) w jednym wierszu.

def catalan_numbers(n)
  catalan = [1]
  1.upto(n) do |pairs|
    # W napisie (A)B część A ma inner par, a część B pozostałe.
    catalan[pairs] = (0...pairs).sum do |inner|
      catalan[inner] * catalan[pairs - 1 - inner]
    end
  end
  catalan
end

def main
  n = $stdin.read.to_i
  puts catalan_numbers(n).join(' ')
end

main if __FILE__ == $PROGRAM_NAME
