' Trójkąt i dywan Sierpińskiego: maluje fraktal na kwadratowej planszy.
' Wejście: litera T (trójkąt) albo D (dywan) i stopień n.
' Wyjście: plansza, na której # to kratka zamalowana, a kropka to pusta.
Option Strict On

Imports System

Module Program
    ' Bok musi być potęgą dwójki. Prawa górna ćwiartka zostaje pusta.
    Sub FillTriangle(board As Char()(), row As Integer, column As Integer,
                     size As Integer)
        If size = 1 Then
            board(row)(column) = "#"c
            Return
        End If
        Dim half As Integer = size \ 2
        FillTriangle(board, row, column, half)
        FillTriangle(board, row + half, column, half)
        FillTriangle(board, row + half, column + half, half)
    End Sub

    ' Bok musi być potęgą trójki. Środkowy kwadrat zostaje pusty.
    Sub FillCarpet(board As Char()(), row As Integer, column As Integer,
                   size As Integer)
        If size = 1 Then
            board(row)(column) = "#"c
            Return
        End If
        Dim third As Integer = size \ 3
        For i As Integer = 0 To 2
            Dim topRow As Integer = row + i * third
            For j As Integer = 0 To 2
                If i <> 1 OrElse j <> 1 Then
                    FillCarpet(board, topRow, column + j * third, third)
                End If
            Next
        Next
    End Sub

    Sub Main()
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim isTriangle As Boolean = tokens(0).Equals("T")
        Dim n As Integer = Integer.Parse(tokens(1))
        Dim size As Integer = CInt(If(isTriangle, 2, 3) ^ n)
        Dim board(size - 1)() As Char
        For row As Integer = 0 To size - 1
            board(row) = New String("."c, size).ToCharArray()
        Next
        If isTriangle Then
            FillTriangle(board, 0, 0, size)
        Else
            FillCarpet(board, 0, 0, size)
        End If
        For Each line As Char() In board
            Console.WriteLine(line)
        Next
    End Sub
End Module
