// Algorytm Stoera-Wagnera: minimalny przekrój grafu nieskierowanego.
// Wejście: n >= 2 i m, a potem m krawędzi u v w o nieujemnych wagach.
// Wyjście: waga przekroju, a pod nią wierzchołki jednej z jego stron.
program Main;

{$mode objfpc}{$H+}

type
  TMatrix = array of array of Int64;
  TVertices = array of Integer;
  TCut = record
    Weight: Int64;
    Side: TVertices;
  end;

// Zwraca wagę przekroju fazy. S i T to dwa ostatnio wybrane wierzchołki.
function RunPhase(const Weights: TMatrix; const Vertices: TVertices;
  out S, T: Integer): Int64;
var
  Attachments: array of Int64;
  Remaining: TVertices;
  BestIndex, I, V: Integer;
begin
  SetLength(Attachments, Length(Weights));
  Remaining := Copy(Vertices);
  repeat
    BestIndex := 0;
    for I := 1 to High(Remaining) do
      if Attachments[Remaining[I]] > Attachments[Remaining[BestIndex]] then
        BestIndex := I;
    S := Remaining[BestIndex];
    Delete(Remaining, BestIndex, 1);
    for V in Remaining do
      Inc(Attachments[V], Weights[S, V]);
  until Length(Remaining) = 1;
  T := Remaining[0];
  Result := Attachments[T];
end;

procedure RemoveVertex(var Vertices: TVertices; Vertex: Integer);
var
  I: Integer;
begin
  I := 0;
  while Vertices[I] <> Vertex do
    Inc(I);
  Delete(Vertices, I, 1);
end;

function StoerWagner(const Graph: TMatrix): TCut;
var
  Weights: TMatrix;
  Vertices, Groups: TVertices;
  S, T, V: Integer;
  CutWeight: Int64;
begin
  SetLength(Weights, Length(Graph));
  SetLength(Vertices, Length(Graph));
  for V := 0 to High(Graph) do
  begin
    Weights[V] := Copy(Graph[V]);
    Vertices[V] := V;
  end;
  // Groups[V] to wierzchołek, w którego skład wchodzi teraz V.
  Groups := Copy(Vertices);
  Result.Weight := High(Int64);
  while Length(Vertices) > 1 do
  begin
    CutWeight := RunPhase(Weights, Vertices, S, T);
    if CutWeight < Result.Weight then
    begin
      Result.Weight := CutWeight;
      Result.Side := nil;
      for V := 0 to High(Groups) do
        if Groups[V] = T then
          Insert(V, Result.Side, Length(Result.Side));
    end;
    // Lżejszy przekrój nie rozdziela S i T, więc wolno je skleić.
    for V := 0 to High(Groups) do
      if Groups[V] = T then
        Groups[V] := S;
    RemoveVertex(Vertices, T);
    for V in Vertices do
    begin
      Inc(Weights[S, V], Weights[T, V]);
      Weights[V, S] := Weights[S, V];
    end;
  end;
end;

var
  Graph: TMatrix;
  Cut: TCut;
  N, M, I, U, V: Integer;
  Weight: Int64;
begin
  Read(N, M);
  SetLength(Graph, N, N);
  for I := 1 to M do
  begin
    Read(U, V, Weight);
    Inc(Graph[U, V], Weight);
    Inc(Graph[V, U], Weight);
  end;

  Cut := StoerWagner(Graph);

  WriteLn(Cut.Weight);
  Write(Cut.Side[0]);
  for I := 1 to High(Cut.Side) do
    Write(' ', Cut.Side[I]);
  WriteLn;
end.
