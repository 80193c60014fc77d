// Przechodzenie drzewa binarnego w głąb i poziomami.
// Wejście: n, a potem n węzłów: etykieta i numery dzieci (-1 to brak).
// Wyjście: preorder, inorder, postorder, kolejność poziomami i wysokość.
program Main;

{$mode objfpc}{$H+}

uses
  Classes, Math, SysUtils;

type
  PNode = ^TNode;
  TNode = record
    LabelText: string;
    Left, Right: PNode;
  end;

procedure TraversePreorder(Node: PNode; Labels: TStrings);
begin
  if Node = nil then
    Exit;
  Labels.Add(Node^.LabelText);
  TraversePreorder(Node^.Left, Labels);
  TraversePreorder(Node^.Right, Labels);
end;

procedure TraverseInorder(Node: PNode; Labels: TStrings);
begin
  if Node = nil then
    Exit;
  TraverseInorder(Node^.Left, Labels);
  Labels.Add(Node^.LabelText);
  TraverseInorder(Node^.Right, Labels);
end;

procedure TraversePostorder(Node: PNode; Labels: TStrings);
begin
  if Node = nil then
    Exit;
  TraversePostorder(Node^.Left, Labels);
  TraversePostorder(Node^.Right, Labels);
  Labels.Add(Node^.LabelText);
end;

procedure TraverseLevelOrder(Root: PNode; Labels: TStrings);
var
  Queue: TFPList;
  Head: Integer = 0; // Wcześniejsze węzły już opuściły kolejkę.
  Node: PNode;
begin
  if Root = nil then
    Exit;
  Queue := TFPList.Create;
  try
    Queue.Add(Root);
    while Head < Queue.Count do
    begin
      Node := PNode(Queue[Head]);
      Inc(Head);
      Labels.Add(Node^.LabelText);
      if Node^.Left <> nil then
        Queue.Add(Node^.Left);
      if Node^.Right <> nil then
        Queue.Add(Node^.Right);
    end;
  finally
    Queue.Free;
  end;
end;

// Liczymy krawędzie: liść ma wysokość 0, a puste drzewo -1.
function GetHeight(Node: PNode): Integer;
begin
  if Node = nil then
    Result := -1
  else
    Result := 1 + Max(GetHeight(Node^.Left), GetHeight(Node^.Right));
end;

type
  TTraversal = procedure(Root: PNode; Labels: TStrings);

procedure PrintTraversal(Traverse: TTraversal; Root: PNode);
var
  Labels: TStringList;
begin
  Labels := TStringList.Create;
  try
    Traverse(Root, Labels);
    WriteLn(string.Join(' ', Labels.ToStringArray));
  finally
    Labels.Free;
  end;
end;

function GetNode(var Nodes: array of TNode; Index: Integer): PNode;
begin
  if InRange(Index, 0, High(Nodes)) then
    Result := @Nodes[Index]
  else
    Result := nil;
end;

var
  Nodes: array of TNode = nil;
  Root: PNode;
  N, I: Integer;
  Line: string;
  Tokens: TStringArray;
begin
  ReadLn(N);
  SetLength(Nodes, N);
  for I := 0 to N - 1 do
  begin
    ReadLn(Line);
    Tokens := Line.Split([' '], TStringSplitOptions.ExcludeEmpty);
    Nodes[I].LabelText := Tokens[0];
    Nodes[I].Left := GetNode(Nodes, StrToInt(Tokens[1]));
    Nodes[I].Right := GetNode(Nodes, StrToInt(Tokens[2]));
  end;
  Root := GetNode(Nodes, 0);
  PrintTraversal(@TraversePreorder, Root);
  PrintTraversal(@TraverseInorder, Root);
  PrintTraversal(@TraversePostorder, Root);
  PrintTraversal(@TraverseLevelOrder, Root);
  WriteLn(GetHeight(Root));
end.
