// Średnica i centrum drzewa: dwa przeszukiwania wszerz.
// Wejście: n, a potem n - 1 krawędzi u v.
// Wyjście: w trzech wierszach średnica, najdłuższa ścieżka i centrum.
program Main;

{$mode objfpc}{$H+}

const
  None = -1;

type
  TVertices = array of Integer;
  TTree = array of TVertices;

// Zwraca wierzchołek najdalszy od Source i wypełnia tablicę poprzedników.
function FindFarthest(const Tree: TTree; Source: Integer;
  out Previous: TVertices): Integer;
var
  Queue: TVertices;
  Head, Tail, U, V: Integer;
begin
  SetLength(Previous, Length(Tree));
  SetLength(Queue, Length(Tree));
  Previous[Source] := None;
  Queue[0] := Source;
  Tail := 1;
  // Drzewo jest spójne, więc przez kolejkę przejdzie każdy wierzchołek.
  for Head := 0 to High(Queue) do
  begin
    U := Queue[Head];
    for V in Tree[U] do
      // W drzewie jedynym odwiedzonym już sąsiadem jest poprzednik.
      if V <> Previous[U] then
      begin
        Previous[V] := U;
        Queue[Tail] := V;
        Inc(Tail);
      end;
  end;
  // Kolejka wydaje wierzchołki według odległości: ostatni jest najdalszy.
  Result := Queue[High(Queue)];
end;

function FindDiameterPath(const Tree: TTree): TVertices;
var
  Previous: TVertices;
  Endpoint, Count, V: Integer;
begin
  // Wierzchołek najdalszy od dowolnego startu kończy najdłuższą ścieżkę.
  Endpoint := FindFarthest(Tree, 0, Previous);
  V := FindFarthest(Tree, Endpoint, Previous);
  Result := nil;
  SetLength(Result, Length(Tree));
  Count := 0;
  while V <> None do
  begin
    Result[Count] := V;
    Inc(Count);
    V := Previous[V];
  end;
  SetLength(Result, Count);
end;

function FindCenter(const DiameterPath: TVertices): TVertices;
var
  Diameter: Integer;
begin
  Diameter := Length(DiameterPath) - 1;
  if Odd(Diameter) then
    Result := Copy(DiameterPath, Diameter div 2, 2)
  else
    Result := Copy(DiameterPath, Diameter div 2, 1);
end;

procedure PrintVertices(const Vertices: TVertices);
var
  I: Integer;
begin
  Write(Vertices[0]);
  for I := 1 to High(Vertices) do
    Write(' ', Vertices[I]);
  WriteLn;
end;

var
  Tree: TTree;
  Path: TVertices;
  N, I, U, V: Integer;
begin
  Read(N);
  SetLength(Tree, N);
  for I := 1 to N - 1 do
  begin
    Read(U, V);
    Insert(V, Tree[U], Length(Tree[U]));
    Insert(U, Tree[V], Length(Tree[V]));
  end;

  Path := FindDiameterPath(Tree);

  WriteLn(Length(Path) - 1);
  PrintVertices(Path);
  PrintVertices(FindCenter(Path));
end.
