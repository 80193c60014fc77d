// Algorytm Brona-Kerboscha z wierzchołkiem osiowym: kliki maksymalne.
// Wejście: n (do 64) i m, a potem m krawędzi nieskierowanych u v.
// Wyjście: każda klika maksymalna w osobnym wierszu.
program Main;

{$mode objfpc}{$H+}

const
  MaxVertices = 64;

type
  TVertex = 0..MaxVertices - 1;
  TVertexSet = set of TVertex;
  TGraph = array of TVertexSet;
  TCliqueHandler = procedure(const Clique: TVertexSet);

function CountVertices(const Vertices: TVertexSet): Integer;
var
  V: TVertex;
begin
  Result := 0;
  for V in Vertices do
    Inc(Result);
end;

// Wywołuje ReportClique raz dla każdej kliki maksymalnej.
procedure BronKerbosch(const Graph: TGraph; ReportClique: TCliqueHandler);

  function ChoosePivot(const Candidates, Excluded: TVertexSet): TVertex;
  var
    U: TVertex;
    Count, BestCount: Integer;
  begin
    Result := 0;
    BestCount := -1;
    for U in Candidates + Excluded do
    begin
      Count := CountVertices(Candidates * Graph[U]);
      if Count > BestCount then
      begin
        BestCount := Count;
        Result := U;
      end;
    end;
  end;

  procedure ExtendClique(Clique, Candidates, Excluded: TVertexSet);
  var
    Branches: TVertexSet;
    V: TVertex;
  begin
    if Candidates + Excluded = [] then
    begin
      ReportClique(Clique);
      Exit;
    end;
    // Dokładając samych sąsiadów osi, nie dostaniemy kliki maksymalnej.
    Branches := Candidates - Graph[ChoosePivot(Candidates, Excluded)];
    for V in Branches do
    begin
      ExtendClique(Clique + [V], Candidates * Graph[V], Excluded * Graph[V]);
      Exclude(Candidates, V);
      Include(Excluded, V);
    end;
  end;

begin
  ExtendClique([], [0..High(Graph)], []);
end;

procedure PrintClique(const Clique: TVertexSet);
var
  V: TVertex;
  Separator: string;
begin
  Separator := '';
  for V in Clique do
  begin
    Write(Separator, V);
    Separator := ' ';
  end;
  WriteLn;
end;

var
  Graph: TGraph;
  N, M, I, U, V: Integer;
begin
  Read(N, M);
  SetLength(Graph, N);
  for I := 1 to M do
  begin
    Read(U, V);
    // Algorytm wymaga grafu bez pętli.
    if U <> V then
    begin
      Include(Graph[U], V);
      Include(Graph[V], U);
    end;
  end;

  BronKerbosch(Graph, @PrintClique);
end.
