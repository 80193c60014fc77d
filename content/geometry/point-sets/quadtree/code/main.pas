// Drzewo czwórkowe: wyszukuje punkty leżące w prostokątnym oknie.
// Wejście: bok (potęga dwójki), pojemność, n, q, n punktów i q okien.
// Wyjście: dla każdego okna liczba punktów i ich numery.
program Main;

{$mode objfpc}{$H+}

uses
  Generics.Collections;

type
  TPoint = record
    X, Y, Id: Integer;
  end;
  // Brzeg należy do okna.
  TWindow = record
    X1, Y1, X2, Y2: Integer;
  end;
  TIds = specialize TList<Integer>;
  // Węzeł obejmuje kwadrat [X, X + Size) na [Y, Y + Size).
  TQuadtree = ^TNode;
  TNode = record
    X, Y, Size, Capacity: Integer;
    Points: array of TPoint;
    Children: array of TQuadtree;
  end;

function CreateQuadtree(X, Y, Size, Capacity: Integer): TQuadtree;
begin
  New(Result);
  Result^.X := X;
  Result^.Y := Y;
  Result^.Size := Size;
  Result^.Capacity := Capacity;
end;

procedure FreeQuadtree(Node: TQuadtree);
var
  Child: TQuadtree;
begin
  for Child in Node^.Children do
    FreeQuadtree(Child);
  Dispose(Node);
end;

procedure SplitLeaf(Node: TQuadtree); forward;

procedure InsertPoint(Node: TQuadtree; const Point: TPoint);
var
  Column, Row: Integer;
begin
  if Length(Node^.Children) > 0 then
  begin
    Column := Ord(Point.X >= Node^.X + Node^.Size div 2);
    Row := Ord(Point.Y >= Node^.Y + Node^.Size div 2);
    InsertPoint(Node^.Children[2 * Row + Column], Point);
    Exit;
  end;
  Insert(Point, Node^.Points, Length(Node^.Points));
  // W kwadracie o boku 1 punkty są równe, więc podział nic nie da.
  if (Length(Node^.Points) > Node^.Capacity) and (Node^.Size > 1) then
    SplitLeaf(Node);
end;

procedure SplitLeaf(Node: TQuadtree);
var
  Half, I: Integer;
  Point: TPoint;
begin
  Half := Node^.Size div 2;
  SetLength(Node^.Children, 4);
  for I := 0 to 3 do
    Node^.Children[I] := CreateQuadtree(Node^.X + (I mod 2) * Half,
      Node^.Y + (I div 2) * Half, Half, Node^.Capacity);
  for Point in Node^.Points do
    InsertPoint(Node, Point);
  Node^.Points := nil;
end;

function OverlapsWindow(Node: TQuadtree; const Window: TWindow): Boolean;
begin
  Result := (Window.X1 < Node^.X + Node^.Size) and (Window.X2 >= Node^.X) and
    (Window.Y1 < Node^.Y + Node^.Size) and (Window.Y2 >= Node^.Y);
end;

function ContainsPoint(const Window: TWindow; const Point: TPoint): Boolean;
begin
  Result := (Window.X1 <= Point.X) and (Point.X <= Window.X2) and
    (Window.Y1 <= Point.Y) and (Point.Y <= Window.Y2);
end;

// Dopisuje do Ids numery punktów leżących w oknie.
procedure CollectIds(Node: TQuadtree; const Window: TWindow; Ids: TIds);
var
  Point: TPoint;
  Child: TQuadtree;
begin
  if not OverlapsWindow(Node, Window) then
    Exit;
  for Point in Node^.Points do
    if ContainsPoint(Window, Point) then
      Ids.Add(Point.Id);
  for Child in Node^.Children do
    CollectIds(Child, Window, Ids);
end;

// Bez tasowania biblioteczne Sort bywa kwadratowe, na przykład dla dwóch
// sklejonych ciągów rosnących.
procedure ShuffleIds(Ids: TIds);
var
  I: Integer;
begin
  for I := Ids.Count - 1 downto 1 do
    Ids.Exchange(I, Random(I + 1));
end;

var
  Tree: TQuadtree;
  Point: TPoint;
  Window: TWindow;
  Ids: TIds;
  Size, Capacity, N, Q, I, Id: Integer;
begin
  Read(Size, Capacity, N, Q);
  Tree := CreateQuadtree(0, 0, Size, Capacity);
  for I := 0 to N - 1 do
  begin
    Read(Point.X, Point.Y);
    Point.Id := I;
    InsertPoint(Tree, Point);
  end;
  Ids := TIds.Create;
  for I := 1 to Q do
  begin
    Read(Window.X1, Window.Y1, Window.X2, Window.Y2);
    Ids.Clear;
    CollectIds(Tree, Window, Ids);
    ShuffleIds(Ids);
    Ids.Sort;
    Write(Ids.Count);
    for Id in Ids do
      Write(' ', Id);
    WriteLn;
  end;
  Ids.Free;
  FreeQuadtree(Tree);
end.
