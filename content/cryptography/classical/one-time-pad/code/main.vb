' Szyfr Vernama: xor wiadomości z niezużytymi jeszcze bajtami klucza.
' Wejście: klucz, q, a potem q wiadomości; bajty zapisane szesnastkowo.
' Wyjście: wynik dla każdej wiadomości albo BRAK, gdy klucza nie wystarcza.
Option Strict On

Imports System

NotInheritable Class OneTimePad
    Private ReadOnly key As Byte()
    Private usedCount As Integer

    Sub New(key As Byte())
        Me.key = key
    End Sub

    ' Szyfruje lub odszyfrowuje. Bez zapasu klucza zwraca Nothing.
    Function XorMessage(message As Byte()) As Byte()
        If message.Length > key.Length - usedCount Then
            Return Nothing
        End If
        Dim result(message.Length - 1) As Byte
        For i As Integer = 0 To message.Length - 1
            result(i) = message(i) Xor key(usedCount + i)
        Next
        ' Licznik tylko rośnie, więc żaden bajt klucza nie posłuży dwa razy.
        usedCount += message.Length
        Return result
    End Function
End Class

Module Program
    Function ReadHex() As Byte()
        Return Convert.FromHexString(Console.ReadLine().Trim())
    End Function

    Function FormatHex(bytes As Byte()) As String
        Return Convert.ToHexString(bytes).ToLowerInvariant()
    End Function

    Sub Main()
        Dim pad As New OneTimePad(ReadHex())
        Dim messageCount As Integer = Integer.Parse(Console.ReadLine())
        For i As Integer = 1 To messageCount
            Dim result As Byte() = pad.XorMessage(ReadHex())
            Console.WriteLine(If(result Is Nothing, "BRAK", FormatHex(result)))
        Next
    End Sub
End Module
