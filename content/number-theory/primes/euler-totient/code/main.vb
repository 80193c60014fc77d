' Funkcja Eulera: zlicza liczby od 1 do n względnie pierwsze z n.
' Wejście: q i m, a potem q liczb.
' Wyjście: wartości dla tych liczb, a pod nimi wartości dla 1, ..., m.
Option Strict On

Imports System
Imports System.Linq

Module Program
    Function ComputeTotient(n As Long) As Long
        Dim totient As Long = n
        Dim p As Long = 2
        While p * p <= n
            If n Mod p = 0 Then
                ' Czynnik p zmniejsza wynik raz, niezależnie od wykładnika.
                totient -= totient \ p
                While n Mod p = 0
                    n \= p
                End While
            End If
            p += 1
        End While
        ' W n mógł zostać jeszcze jeden czynnik pierwszy.
        If n > 1 Then
            totient -= totient \ n
        End If
        Return totient
    End Function

    Function SieveTotients(limit As Integer) As Integer()
        Dim totients As Integer() = Enumerable.Range(0, limit + 1).ToArray()
        For p As Integer = 2 To limit
            ' Nietknięta komórka oznacza, że p jest liczbą pierwszą.
            If totients(p) = p Then
                For multiple As Integer = p To limit Step p
                    totients(multiple) -= totients(multiple) \ p
                Next
            End If
        Next
        Return totients
    End Function

    Sub Main()
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim limit As Integer = Integer.Parse(tokens(1))
        Dim answers As Long() = tokens.Skip(2).Select(
            Function(token) ComputeTotient(Long.Parse(token))).ToArray()
        Console.WriteLine(String.Join(" ", answers))
        Console.WriteLine(String.Join(" ", SieveTotients(limit).Skip(1)))
    End Sub
End Module
