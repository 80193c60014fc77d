# Trójki pitagorejskie: generuje je ze wzorów Euklidesa.
# Wejście: n, największa dozwolona przeciwprostokątna.
# Wyjście: liczba trójek, a pod nią trójki a < b < c, po jednej w wierszu.

def pythagorean_triples(n)
  triples = []
  u = 2
  while u * u < n
    (1...u).each do |v|
      # Taka para dałaby wielokrotność innej trójki.
      next if (u + v).even? || u.gcd(v) != 1

      a, b = [u * u - v * v, 2 * u * v].minmax
      c = u * u + v * v
      # Dla c > n ta pętla nie wykona się ani razu.
      1.upto(n / c) { |k| triples << [k * a, k * b, k * c] }
    end
    u += 1
  end
  triples
end

def main
  triples = pythagorean_triples($stdin.read.to_i)
  puts triples.size
  triples.each { |triple| puts triple.join(' ') }
end

main if __FILE__ == $PROGRAM_NAME
