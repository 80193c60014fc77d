// Programowanie dynamiczne na drzewie: zbiór niezależny o największej wadze.
// Wejście: n (co najmniej 1), wagi n wierzchołków i n - 1 krawędzi u v.
// Wyjście: największa suma wag, a pod nią wybrane wierzchołki, rosnąco.
program Main;

{$mode objfpc}{$H+}

uses
  Math;

const
  Root = 0;
  NoParent = -1;

type
  TVertices = array of Integer;
  TAdjacencyLists = array of TVertices;
  TWeights = array of Int64;
  TIndependentSet = record
    Weight: Int64;
    Selected: array of Boolean;
  end;

// Wyznacza kolejność przeszukiwania wszerz i rodziców wierzchołków.
procedure RootTree(const Neighbors: TAdjacencyLists;
  out Order, Parents: TVertices);
var
  Count, I, U, V: Integer;
begin
  SetLength(Order, Length(Neighbors));
  SetLength(Parents, Length(Neighbors));
  Order[0] := Root;
  Parents[Root] := NoParent;
  Count := 1;
  for I := 0 to High(Order) do
  begin
    V := Order[I];
    for U in Neighbors[V] do
      if U <> Parents[V] then
      begin
        Parents[U] := V;
        Order[Count] := U;
        Inc(Count);
      end;
  end;
end;

function FindIndependentSet(const Neighbors: TAdjacencyLists;
  const Weights: TWeights): TIndependentSet;
var
  Order, Parents: TVertices;
  WithVertex, WithoutVertex: TWeights;
  I, U, V: Integer;
begin
  RootTree(Neighbors, Order, Parents);
  WithVertex := Copy(Weights);
  SetLength(WithoutVertex, Length(Weights));
  // Od liści: gdy U dolicza się do rodzica, ma już sumy swoich dzieci.
  for I := High(Order) downto 1 do
  begin
    U := Order[I];
    V := Parents[U];
    Inc(WithVertex[V], WithoutVertex[U]);
    Inc(WithoutVertex[V], Max(WithVertex[U], WithoutVertex[U]));
  end;
  Result.Weight := Max(WithVertex[Root], WithoutVertex[Root]);

  // Od korzenia: wybór ma tylko dziecko pominiętego rodzica.
  Result.Selected := nil;
  SetLength(Result.Selected, Length(Weights));
  for U in Order do
    if (U = Root) or not Result.Selected[Parents[U]] then
      Result.Selected[U] := WithVertex[U] > WithoutVertex[U];
end;

var
  Neighbors: TAdjacencyLists;
  Weights: TWeights;
  Best: TIndependentSet;
  N, I, U, V: Integer;
  Separator: string;
begin
  Read(N);
  SetLength(Weights, N);
  for V := 0 to N - 1 do
    Read(Weights[V]);
  SetLength(Neighbors, N);
  for I := 1 to N - 1 do
  begin
    Read(U, V);
    Insert(V, Neighbors[U], Length(Neighbors[U]));
    Insert(U, Neighbors[V], Length(Neighbors[V]));
  end;

  Best := FindIndependentSet(Neighbors, Weights);

  WriteLn(Best.Weight);
  Separator := '';
  for V := 0 to N - 1 do
    if Best.Selected[V] then
    begin
      Write(Separator, V);
      Separator := ' ';
    end;
  WriteLn;
end.
