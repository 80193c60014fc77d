// Kod Prüfera: zamienia drzewo na ciąg i ciąg na drzewo w czasie liniowym.
// Wejście: n, n - 1 krawędzi do zakodowania i n - 2 liczby do zdekodowania.
// Wyjście: kod drzewa, a pod nim krawędzie odczytane z podanego kodu.
program Main;

{$mode objfpc}{$H+}

type
  TIntegers = array of Integer;
  TEdge = record
    U, V: Integer;
  end;
  TEdges = array of TEdge;
  // Wskazuje najmniejszy liść drzewa, z którego odrywamy liście.
  TLeafQueue = record
    Degrees: TIntegers;
    ScanIndex, Smallest: Integer;
  end;

procedure ScanToNextLeaf(var Leaves: TLeafQueue);
begin
  repeat
    Inc(Leaves.ScanIndex);
  until Leaves.Degrees[Leaves.ScanIndex] = 1;
  Leaves.Smallest := Leaves.ScanIndex;
end;

function CreateLeafQueue(const Degrees: TIntegers): TLeafQueue;
begin
  Result.Degrees := Copy(Degrees);
  Result.ScanIndex := -1;
  ScanToNextLeaf(Result);
end;

procedure RemoveSmallest(var Leaves: TLeafQueue; Neighbor: Integer);
begin
  Dec(Leaves.Degrees[Neighbor]);
  // Nowy liść na lewo od indeksu jest mniejszy od wszystkich innych.
  if (Leaves.Degrees[Neighbor] = 1) and (Neighbor < Leaves.ScanIndex) then
    Leaves.Smallest := Neighbor
  else
    ScanToNextLeaf(Leaves);
end;

function EncodePrufer(const Edges: TEdges): TIntegers;
var
  Degrees, NeighborXor: TIntegers;
  Leaves: TLeafQueue;
  Edge: TEdge;
  N, I, Neighbor: Integer;
begin
  N := Length(Edges) + 1;
  SetLength(Degrees, N);
  // XOR numerów sąsiadów: w liściu jest to numer jedynego sąsiada.
  SetLength(NeighborXor, N);
  for Edge in Edges do
  begin
    Inc(Degrees[Edge.U]);
    Inc(Degrees[Edge.V]);
    NeighborXor[Edge.U] := NeighborXor[Edge.U] xor Edge.V;
    NeighborXor[Edge.V] := NeighborXor[Edge.V] xor Edge.U;
  end;
  Leaves := CreateLeafQueue(Degrees);
  Result := nil;
  SetLength(Result, N - 2);
  for I := 0 to N - 3 do
  begin
    Neighbor := NeighborXor[Leaves.Smallest];
    Result[I] := Neighbor;
    NeighborXor[Neighbor] := NeighborXor[Neighbor] xor Leaves.Smallest;
    RemoveSmallest(Leaves, Neighbor);
  end;
end;

function DecodePrufer(const Code: TIntegers): TEdges;
var
  Degrees: TIntegers;
  Leaves: TLeafQueue;
  N, I, V: Integer;
begin
  N := Length(Code) + 2;
  SetLength(Degrees, N);
  for V := 0 to N - 1 do
    Degrees[V] := 1;
  for V in Code do
    Inc(Degrees[V]);
  Leaves := CreateLeafQueue(Degrees);
  Result := nil;
  SetLength(Result, N - 1);
  for I := 0 to N - 3 do
  begin
    Result[I].U := Leaves.Smallest;
    Result[I].V := Code[I];
    RemoveSmallest(Leaves, Code[I]);
  end;
  Result[N - 2].U := Leaves.Smallest;
  Result[N - 2].V := N - 1;
end;

var
  Edges: TEdges;
  Edge: TEdge;
  InputCode, TreeCode: TIntegers;
  N, I: Integer;
begin
  Read(N);
  SetLength(Edges, N - 1);
  for I := 0 to High(Edges) do
    Read(Edges[I].U, Edges[I].V);
  SetLength(InputCode, N - 2);
  for I := 0 to High(InputCode) do
    Read(InputCode[I]);

  TreeCode := EncodePrufer(Edges);
  for I := 0 to High(TreeCode) do
  begin
    if I > 0 then
      Write(' ');
    Write(TreeCode[I]);
  end;
  WriteLn;
  for Edge in DecodePrufer(InputCode) do
    WriteLn(Edge.U, ' ', Edge.V);
end.
