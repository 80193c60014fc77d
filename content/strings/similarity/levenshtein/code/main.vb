' Odległość Levenshteina: najmniej operacji zmieniających napis a w napis b.
' Wejście: dwa wiersze, a i b.
' Wyjście: odległość, a pod nią decyzje: = zostaw, Z zamień, U usuń, W wstaw.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic

Module Program
    Const Keep As Char = "="c
    Const Replace As Char = "Z"c
    Const Delete As Char = "U"c
    Const Insert As Char = "W"c

    Function ComputeLevenshtein(
        a As String, b As String
    ) As (Distance As Integer, Script As String)
        Dim previous(b.Length) As Integer
        Dim current(b.Length) As Integer
        ' moves(i, j) to ostatnia decyzja dla prefiksów o długościach i oraz j.
        Dim moves(a.Length, b.Length) As Char
        For j As Integer = 0 To b.Length
            previous(j) = j
            moves(0, j) = Insert
        Next
        For i As Integer = 1 To a.Length
            current(0) = i
            moves(i, 0) = Delete
            For j As Integer = 1 To b.Length
                Dim isEqual As Boolean = a(i - 1) = b(j - 1)
                Dim cost As Integer = previous(j - 1) + If(isEqual, 0, 1)
                Dim move As Char = If(isEqual, Keep, Replace)
                If previous(j) + 1 < cost Then
                    cost = previous(j) + 1
                    move = Delete
                End If
                If current(j - 1) + 1 < cost Then
                    cost = current(j - 1) + 1
                    move = Insert
                End If
                current(j) = cost
                moves(i, j) = move
            Next
            current.CopyTo(previous, 0)
        Next
        Return (previous(b.Length), TraceScript(moves, a.Length, b.Length))
    End Function

    Function TraceScript(moves As Char(,), i As Integer, j As Integer) As String
        ' Stos odwraca kolejność decyzji odczytywanych od końca.
        Dim script As New Stack(Of Char)
        While i > 0 OrElse j > 0
            Dim move As Char = moves(i, j)
            script.Push(move)
            If move <> Insert Then i -= 1
            If move <> Delete Then j -= 1
        End While
        Return New String(script.ToArray())
    End Function

    Sub Main()
        Dim a As String = If(Console.ReadLine(), "")
        Dim b As String = If(Console.ReadLine(), "")
        Dim solution = ComputeLevenshtein(a, b)
        Console.WriteLine(solution.Distance)
        Console.WriteLine(solution.Script)
    End Sub
End Module
