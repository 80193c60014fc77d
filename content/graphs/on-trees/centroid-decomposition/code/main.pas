// Dekompozycja centroidowa: odległość do najbliższego zaznaczonego wierzchołka.
// Wejście: n i q, n - 1 krawędzi, potem operacje 0 v (zaznacz), 1 v (zapytaj).
// Wyjście: rodzice w drzewie centroidów, a pod nimi odległości (lub INF).
program Main;

{$mode objfpc}{$H+}

uses
  Math;

const
  // Połowa zakresu, żeby dodanie odległości nie groziło przepełnieniem.
  Inf = High(Integer) div 2;
  None = -1;
  Mark = 0;

type
  TTree = array of array of Integer;
  TAncestor = record
    Centroid, Distance: Integer;
  end;

  TCentroidDecomposition = class
  private
    FTree: TTree;
    FParents: array of Integer;
    FRemoved: array of Boolean;
    // Centroidy wszystkich obszarów, w których leży wierzchołek.
    FAncestors: array of array of TAncestor;
    // Odległość centroidu od najbliższego zaznaczenia w jego obszarze.
    FNearest: array of Integer;
    // Tablice robocze, wspólne dla wszystkich obszarów.
    FOrder, FPrevious, FDistances, FSizes: array of Integer;
    function TraverseComponent(Start: Integer): Integer;
    function FindCentroid(Start: Integer): Integer;
    procedure DecomposeComponent(Start, Parent: Integer);
  public
    constructor Create(const Tree: TTree);
    function GetParent(V: Integer): Integer;
    procedure MarkVertex(V: Integer);
    function FindNearestDistance(V: Integer): Integer;
  end;

constructor TCentroidDecomposition.Create(const Tree: TTree);
begin
  FTree := Tree;
  SetLength(FParents, Length(Tree));
  SetLength(FRemoved, Length(Tree));
  SetLength(FAncestors, Length(Tree));
  SetLength(FNearest, Length(Tree));
  SetLength(FOrder, Length(Tree));
  SetLength(FPrevious, Length(Tree));
  SetLength(FDistances, Length(Tree));
  SetLength(FSizes, Length(Tree));
  DecomposeComponent(0, None);
end;

// Przeszukuje obszar wszerz, wypełniając FOrder, FPrevious i FDistances.
// Zwraca liczbę wierzchołków obszaru.
function TCentroidDecomposition.TraverseComponent(Start: Integer): Integer;
var
  Head, Count, U, V: Integer;
begin
  FOrder[0] := Start;
  FPrevious[Start] := None;
  FDistances[Start] := 0;
  Head := 0;
  Count := 1;
  while Head < Count do
  begin
    U := FOrder[Head];
    Inc(Head);
    for V in FTree[U] do
      if (V <> FPrevious[U]) and not FRemoved[V] then
      begin
        FPrevious[V] := U;
        FDistances[V] := FDistances[U] + 1;
        FOrder[Count] := V;
        Inc(Count);
      end;
  end;
  Result := Count;
end;

// Idąc od liści, szukamy pierwszego poddrzewa większego niż pół obszaru.
function TCentroidDecomposition.FindCentroid(Start: Integer): Integer;
var
  Count, I, V: Integer;
begin
  Count := TraverseComponent(Start);
  for I := 0 to Count - 1 do
    FSizes[FOrder[I]] := 1;
  for I := Count - 1 downto 1 do
  begin
    V := FOrder[I];
    if 2 * FSizes[V] > Count then
      Exit(V);
    Inc(FSizes[FPrevious[V]], FSizes[V]);
  end;
  Result := Start;
end;

procedure TCentroidDecomposition.DecomposeComponent(Start, Parent: Integer);
var
  Ancestor: TAncestor;
  Centroid, Count, I, V: Integer;
begin
  Centroid := FindCentroid(Start);
  Count := TraverseComponent(Centroid);
  Ancestor.Centroid := Centroid;
  for I := 0 to Count - 1 do
  begin
    V := FOrder[I];
    Ancestor.Distance := FDistances[V];
    Insert(Ancestor, FAncestors[V], Length(FAncestors[V]));
  end;
  FParents[Centroid] := Parent;
  FNearest[Centroid] := Inf;
  FRemoved[Centroid] := True;
  for V in FTree[Centroid] do
    if not FRemoved[V] then
      DecomposeComponent(V, Centroid);
end;

function TCentroidDecomposition.GetParent(V: Integer): Integer;
begin
  Result := FParents[V];
end;

procedure TCentroidDecomposition.MarkVertex(V: Integer);
var
  Ancestor: TAncestor;
begin
  for Ancestor in FAncestors[V] do
    if Ancestor.Distance < FNearest[Ancestor.Centroid] then
      FNearest[Ancestor.Centroid] := Ancestor.Distance;
end;

function TCentroidDecomposition.FindNearestDistance(V: Integer): Integer;
var
  Ancestor: TAncestor;
begin
  Result := Inf;
  for Ancestor in FAncestors[V] do
    Result := Min(Result, Ancestor.Distance + FNearest[Ancestor.Centroid]);
end;

var
  Tree: TTree;
  Decomposition: TCentroidDecomposition;
  N, Q, Operation, Distance, I, U, V: Integer;
begin
  Read(N, Q);
  SetLength(Tree, N);
  for I := 1 to N - 1 do
  begin
    Read(U, V);
    Insert(V, Tree[U], Length(Tree[U]));
    Insert(U, Tree[V], Length(Tree[V]));
  end;

  Decomposition := TCentroidDecomposition.Create(Tree);
  try
    for V := 0 to N - 2 do
      Write(Decomposition.GetParent(V), ' ');
    WriteLn(Decomposition.GetParent(N - 1));
    for I := 1 to Q do
    begin
      Read(Operation, V);
      if Operation = Mark then
        Decomposition.MarkVertex(V)
      else
      begin
        Distance := Decomposition.FindNearestDistance(V);
        if Distance = Inf then
          WriteLn('INF')
        else
          WriteLn(Distance);
      end;
    end;
  finally
    Decomposition.Free;
  end;
end.
