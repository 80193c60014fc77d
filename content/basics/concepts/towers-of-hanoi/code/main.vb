' Wieże Hanoi: przenosi wieżę ze słupka A na C w najmniejszej liczbie ruchów.
' Wejście: liczba krążków n.
' Wyjście: ruchy (krążek, skąd, dokąd), a na końcu ich liczba.
Option Strict On

Imports System

Module Program
    Delegate Sub MoveHandler(disk As Integer, source As Char, target As Char)

    ' Przekazuje kolejne ruchy do onMove i zwraca ich liczbę.
    Function SolveHanoi(n As Integer, source As Char, target As Char,
                        auxiliary As Char, onMove As MoveHandler) As Long
        If n = 0 Then
            Return 0
        End If
        Dim before As Long =
            SolveHanoi(n - 1, source, auxiliary, target, onMove)
        ' Mniejsze krążki leżą na słupku pomocniczym, więc ruch jest dozwolony.
        onMove(n, source, target)
        Dim after As Long =
            SolveHanoi(n - 1, auxiliary, target, source, onMove)
        Return before + 1 + after
    End Function

    Sub PrintMove(disk As Integer, source As Char, target As Char)
        Console.WriteLine($"{disk} {source} {target}")
    End Sub

    Sub Main()
        Dim n As Integer = Integer.Parse(Console.In.ReadToEnd())
        Dim moveCount As Long =
            SolveHanoi(n, "A"c, "C"c, "B"c, AddressOf PrintMove)
        Console.WriteLine(moveCount)
    End Sub
End Module
