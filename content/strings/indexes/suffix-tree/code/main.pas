// Drzewo sufiksowe (algorytm Ukkonena): powtórzenia i wystąpienia wzorców.
// Wejście: wiersz z tekstem, q i q niepustych wzorców; litery od a do z.
// Wyjście: długość najdłuższego powtórzenia; liczby i pozycje wystąpień.
program Main;

{$mode objfpc}{$H+}

uses
  Generics.Collections, Math;

const
  // Znak następujący po 'z' tworzy z literami jeden zakres indeksów.
  Sentinel = Succ('z');

type
  TPositions = specialize TList<Integer>;

  // Ścieżka od korzenia do węzła to Depth znaków tekstu od pozycji Start,
  // liczonej od 1 jak w napisach Pascala.
  TNode = class
    Start, Depth: Integer;
    Link: TNode;
    Children: array['a'..Sentinel] of TNode;
  end;

  TNodeList = specialize TObjectList<TNode>;
  TNodeStack = specialize TStack<TNode>;

  TSuffixTree = class
  private
    FText: string;
    FNodes: TNodeList;
    FRoot: TNode;
    FLongestRepeat: Integer;
    function AddNode(Start, Depth: Integer): TNode;
    procedure AttachChild(Parent, Child: TNode);
    function SkipEdges(Node: TNode; J, Depth: Integer): TNode;
    function SplitEdge(Parent, Child: TNode; Depth: Integer): TNode;
    function FindNode(const Pattern: string): TNode;
  public
    constructor Create(const Letters: string);
    destructor Destroy; override;
    procedure FindOccurrences(const Pattern: string; Positions: TPositions);
    property LongestRepeat: Integer read FLongestRepeat;
  end;

function TSuffixTree.AddNode(Start, Depth: Integer): TNode;
begin
  Result := TNode.Create;
  Result.Start := Start;
  Result.Depth := Depth;
  FNodes.Add(Result);
end;

procedure TSuffixTree.AttachChild(Parent, Child: TNode);
begin
  Parent.Children[FText[Child.Start + Parent.Depth]] := Child;
end;

// Schodzi wzdłuż sufiksu J całymi krawędziami, najdalej na głębokość Depth.
function TSuffixTree.SkipEdges(Node: TNode; J, Depth: Integer): TNode;
begin
  repeat
    Result := Node;
    Node := Node.Children[FText[J + Node.Depth]];
  until (Node = nil) or (Node.Depth > Depth);
end;

function TSuffixTree.SplitEdge(Parent, Child: TNode; Depth: Integer): TNode;
begin
  Result := AddNode(Child.Start, Depth);
  AttachChild(Parent, Result);
  AttachChild(Result, Child);
  FLongestRepeat := Max(FLongestRepeat, Depth);
end;

constructor TSuffixTree.Create(const Letters: string);
var
  Node, Child, Parent, Previous: TNode;
  IsPresent: Boolean;
  I, J: Integer;
begin
  FText := Letters + Sentinel;
  FNodes := TNodeList.Create;
  FRoot := AddNode(1, 0);
  Node := FRoot;
  // Pozycja pierwszego sufiksu, który nie ma jeszcze liścia.
  J := 1;
  for I := 1 to Length(FText) do
  begin
    Previous := nil;
    while J <= I do
    begin
      Node := SkipEdges(Node, J, I - J);
      Child := Node.Children[FText[J + Node.Depth]];
      IsPresent := (Child <> nil) and (FText[Child.Start + I - J] = FText[I]);
      Parent := Node;
      if (Child <> nil) and not IsPresent then
        Parent := SplitEdge(Node, Child, I - J);
      if Previous <> nil then
        Previous.Link := Parent;
      // Krótsze sufiksy też już są w drzewie.
      if IsPresent then
        Break;
      AttachChild(Parent, AddNode(J, Length(FText) - J + 1));
      Previous := Parent;
      Inc(J);
      if Node <> FRoot then
        Node := Node.Link;
    end;
  end;
end;

destructor TSuffixTree.Destroy;
begin
  FNodes.Free;
  inherited Destroy;
end;

function TSuffixTree.FindNode(const Pattern: string): TNode;
var
  H: Integer;
begin
  Result := FRoot;
  for H := 0 to Length(Pattern) - 1 do
  begin
    if H = Result.Depth then
      Result := Result.Children[Pattern[H + 1]];
    if (Result = nil) or (FText[Result.Start + H] <> Pattern[H + 1]) then
      Exit(nil);
  end;
end;

// Zapisuje w Positions nieposortowane pozycje wystąpień, liczone od zera.
procedure TSuffixTree.FindOccurrences(const Pattern: string;
  Positions: TPositions);
var
  Stack: TNodeStack;
  Node, Child: TNode;
begin
  Positions.Clear;
  Node := FindNode(Pattern);
  if Node = nil then
    Exit;
  Stack := TNodeStack.Create;
  Stack.Push(Node);
  while Stack.Count > 0 do
  begin
    Node := Stack.Pop;
    // Tylko ścieżka liścia sięga do końca tekstu.
    if Node.Start + Node.Depth > Length(FText) then
      Positions.Add(Node.Start - 1);
    for Child in Node.Children do
      if Child <> nil then
        Stack.Push(Child);
  end;
  Stack.Free;
end;

// Bez tasowania biblioteczne Sort bywa kwadratowe, na przykład dla dwóch
// sklejonych ciągów rosnących.
procedure ShufflePositions(Positions: TPositions);
var
  I: Integer;
begin
  for I := Positions.Count - 1 downto 1 do
    Positions.Exchange(I, Random(I + 1));
end;

var
  Tree: TSuffixTree;
  Positions: TPositions;
  Line: string;
  Q, I, Position: Integer;
begin
  ReadLn(Line);
  Tree := TSuffixTree.Create(Line);
  WriteLn(Tree.LongestRepeat);
  Positions := TPositions.Create;
  ReadLn(Q);
  for I := 1 to Q do
  begin
    ReadLn(Line);
    Tree.FindOccurrences(Line, Positions);
    ShufflePositions(Positions);
    Positions.Sort;
    Write(Positions.Count);
    for Position in Positions do
      Write(' ', Position);
    WriteLn;
  end;
  Positions.Free;
  Tree.Free;
end.
