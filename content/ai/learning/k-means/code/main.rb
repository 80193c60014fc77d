# Algorytm k-średnich: dzieli punkty na k skupień wokół ich średnich.
# Wejście: n, d, k, potem n punktów i k środków początkowych, po d liczb.
# Wyjście: koszt, numery skupień kolejnych punktów i końcowe środki.

Clustering = Struct.new(:cost, :assignment, :centers)

def compute_squared_distance(a, b)
  a.zip(b).sum { |x, y| (x - y)**2 }
end

# Przy remisie wybiera środek o mniejszym numerze.
def find_nearest_center(point, centers)
  distances = centers.map { |center| compute_squared_distance(point, center) }
  distances.index(distances.min)
end

def move_centers(points, assignment, centers)
  clusters = points.group_by.with_index { |_, i| assignment[i] }
  centers.map.with_index do |center, j|
    # Puste skupienie nie ma średniej, więc jego środek zostaje.
    next center unless clusters.key?(j)

    clusters[j].transpose.map { |column| column.sum.fdiv(column.size) }
  end
end

def run_k_means(points, centers)
  assignment = []
  loop do
    nearest = points.map { |point| find_nearest_center(point, centers) }
    break if nearest == assignment

    assignment = nearest
    centers = move_centers(points, assignment, centers)
  end
  cost = points.zip(assignment).sum do |point, j|
    compute_squared_distance(point, centers[j])
  end
  Clustering.new(cost, assignment, centers)
end

def main
  tokens = $stdin.read.split
  count, dimension, k = tokens.shift(3).map(&:to_i)
  rows = tokens.map(&:to_f).each_slice(dimension).to_a

  clustering = run_k_means(rows.first(count), rows.last(k))

  puts format('%.4f', clustering.cost)
  puts clustering.assignment.join(' ')
  clustering.centers.each do |center|
    puts center.map { |value| format('%.4f', value) }.join(' ')
  end
end

main if __FILE__ == $PROGRAM_NAME
