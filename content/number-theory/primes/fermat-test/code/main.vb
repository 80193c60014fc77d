' Test Fermata: szuka losowej podstawy, która dowodzi złożoności liczby.
' Wejście: q, a potem q liczb od 1 do 10^18.
' Wyjście: dla każdej liczby TAK (prawdopodobnie pierwsza) albo NIE.
Option Strict On

Imports System
Imports System.Numerics

Module Program
    ' Liczba Carmichaela może przejść wszystkie próby, choć jest złożona.
    Function FermatTest(n As Long, trialCount As Integer,
                        seed As Integer) As Boolean
        If n < 4 Then
            Return n > 1
        End If
        Dim state As Long = seed
        For trial As Integer = 1 To trialCount
            ' Generator MINSTD wybiera podstawę od 2 do n - 2.
            state = state * 48271 Mod 2147483647
            Dim base As Long = 2 + state Mod (n - 3)
            If Not BigInteger.ModPow(base, n - 1, n).IsOne Then
                Return False
            End If
        Next
        Return True
    End Function

    Sub Main()
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        For i As Integer = 1 To Integer.Parse(tokens(0))
            Dim n As Long = Long.Parse(tokens(i))
            Dim passed As Boolean = FermatTest(n, trialCount:=20, seed:=12345)
            Console.WriteLine(If(passed, "TAK", "NIE"))
        Next
    End Sub
End Module
