// Drzewo przedziałowe z leniwą propagacją: dodawanie i suma na przedziale.
// Wejście: n i q, n liczb, a potem q operacji: 0 l r x (dodaj) lub 1 l r.
// Wyjście: dla każdego zapytania suma przedziału [l, r).
program Main;

{$mode objfpc}{$H+}

type
  TLazySegmentTree = record
    Size: Integer;
    Sums: array of Int64;
    // Przyrost wliczony do sumy węzła, ale jeszcze nie do sum jego dzieci.
    Pending: array of Int64;
  end;

// W procedurach pomocniczych węzeł V odpowiada za przedział [Start, Stop).
function CreateTree(const Values: array of Int64): TLazySegmentTree;
var
  Tree: TLazySegmentTree;

  procedure BuildNode(V, Start, Stop: Integer);
  var
    Middle: Integer;
  begin
    if Stop - Start = 1 then
    begin
      Tree.Sums[V] := Values[Start];
      Exit;
    end;
    Middle := (Start + Stop) div 2;
    BuildNode(2 * V, Start, Middle);
    BuildNode(2 * V + 1, Middle, Stop);
    Tree.Sums[V] := Tree.Sums[2 * V] + Tree.Sums[2 * V + 1];
  end;

begin
  Tree.Size := Length(Values);
  SetLength(Tree.Sums, 4 * Tree.Size);
  SetLength(Tree.Pending, 4 * Tree.Size);
  if Tree.Size > 0 then
    BuildNode(1, 0, Tree.Size);
  Result := Tree;
end;

procedure ApplyDelta(var Tree: TLazySegmentTree; V, NodeLength: Integer;
  Delta: Int64);
begin
  Inc(Tree.Sums[V], Delta * NodeLength);
  Inc(Tree.Pending[V], Delta);
end;

procedure PushPending(var Tree: TLazySegmentTree;
  V, Start, Middle, Stop: Integer);
begin
  ApplyDelta(Tree, 2 * V, Middle - Start, Tree.Pending[V]);
  ApplyDelta(Tree, 2 * V + 1, Stop - Middle, Tree.Pending[V]);
  Tree.Pending[V] := 0;
end;

procedure AddToRange(var Tree: TLazySegmentTree; Left, Right: Integer;
  Delta: Int64);

  procedure UpdateNode(V, Start, Stop: Integer);
  var
    Middle: Integer;
  begin
    if (Right <= Start) or (Stop <= Left) then
      Exit;
    if (Left <= Start) and (Stop <= Right) then
    begin
      ApplyDelta(Tree, V, Stop - Start, Delta);
      Exit;
    end;
    Middle := (Start + Stop) div 2;
    // Dzieci muszą być aktualne, bo zaraz obliczymy z nich sumę węzła.
    PushPending(Tree, V, Start, Middle, Stop);
    UpdateNode(2 * V, Start, Middle);
    UpdateNode(2 * V + 1, Middle, Stop);
    Tree.Sums[V] := Tree.Sums[2 * V] + Tree.Sums[2 * V + 1];
  end;

begin
  UpdateNode(1, 0, Tree.Size);
end;

function SumRange(var Tree: TLazySegmentTree; Left, Right: Integer): Int64;

  function QueryNode(V, Start, Stop: Integer): Int64;
  var
    Middle: Integer;
  begin
    if (Right <= Start) or (Stop <= Left) then
      Exit(0);
    if (Left <= Start) and (Stop <= Right) then
      Exit(Tree.Sums[V]);
    Middle := (Start + Stop) div 2;
    PushPending(Tree, V, Start, Middle, Stop);
    Result := QueryNode(2 * V, Start, Middle) +
      QueryNode(2 * V + 1, Middle, Stop);
  end;

begin
  Result := QueryNode(1, 0, Tree.Size);
end;

var
  Values: array of Int64;
  Tree: TLazySegmentTree;
  N, Q, I, Command, Left, Right: Integer;
  Delta: Int64;
begin
  Read(N, Q);
  SetLength(Values, N);
  for I := 0 to N - 1 do
    Read(Values[I]);
  Tree := CreateTree(Values);

  for I := 1 to Q do
  begin
    Read(Command, Left, Right);
    if Command = 0 then
    begin
      Read(Delta);
      AddToRange(Tree, Left, Right, Delta);
    end
    else
      WriteLn(SumRange(Tree, Left, Right));
  end;
end.
